//! The wording and link of each notification, shared by the list, push and mail.

use chrono::NaiveDate;

use super::{
    event::{ApplicationOutcome, NotificationEvent as Event, Subject},
    types::{Notification, NotificationRow},
};

const MAX_EXCERPT_LENGTH: usize = 140;

pub fn render_notification(row: NotificationRow) -> Notification {
    Notification {
        text: format_text(&row),
        link: build_link(&row),
        excerpt: (!row.subject_body.is_empty()).then(|| create_excerpt(&row.subject_body)),
        id: row.id,
        kind: row.kind,
        topic: row.event.get_topic(),
        actor: row.actor,
        company: row.company,
        read: row.read,
        created_at: row.created_at,
    }
}

/// Returns the start of `text` on one line.
pub fn create_excerpt(text: &str) -> String {
    let line = text.split_whitespace().collect::<Vec<_>>().join(" ");
    if line.chars().count() <= MAX_EXCERPT_LENGTH {
        return line;
    }
    line.chars()
        .take(MAX_EXCERPT_LENGTH - 1)
        .chain(['…'])
        .collect()
}

fn format_text(row: &NotificationRow) -> String {
    let actor = row.actor.as_ref().map_or("A member", |actor| &actor.name);
    let company = row.company.as_ref().map_or("", |company| &company.name);
    let title = &row.subject_title;

    match *row.event {
        Event::ConnectionRequested => format!("{actor} asked to connect with you"),
        Event::ConnectionAccepted => format!("{actor} accepted your connection request"),
        Event::Followed => format!("{actor} started following you"),
        Event::PostLiked { .. } => match row.other_actor_count {
            ..=0 => format!("{actor} liked your post"),
            1 => format!("{actor} and 1 other liked your post"),
            count => format!("{actor} and {count} others liked your post"),
        },
        Event::PostCommented { .. } => format!("{actor} commented on your post"),
        Event::ThreadReplied { .. } => format!("{actor} replied to “{title}”"),
        Event::ReplyMarkedAsAnswer { .. } => {
            format!("{actor} marked your reply as the answer to “{title}”")
        }
        Event::ProjectJoined { .. } => format!("{actor} joined your project “{title}”"),
        Event::ProjectTransferred { .. } => format!("You are now the owner of “{title}”"),
        Event::ApplicationReceived { .. } => format!("{actor} applied for {title} at {company}"),
        Event::ApplicationStatusChanged { outcome, .. } => match outcome {
            ApplicationOutcome::Reviewed => {
                format!("{company} reviewed your application for {title}")
            }
            ApplicationOutcome::Shortlisted => format!("{company} shortlisted you for {title}"),
            ApplicationOutcome::Rejected => {
                format!("{company} is not taking your application for {title} further")
            }
            ApplicationOutcome::Hired => format!("{company} hired you as {title}"),
        },
        Event::JobClosed { .. } => {
            format!("{company} has closed {title}, a job that you applied for")
        }
        Event::JobPublished { .. } => format!("{company} posted a new job: {title}"),
        Event::SavedSearchMatched { .. } => {
            format!("{company} posted a job that matches your saved search: {title}")
        }
        Event::CertificationExpiring { expiry_date, .. } => {
            format!("Your {title} expires on {}", format_date(expiry_date))
        }
        Event::CompanyAdminAdded { .. } => format!("{actor} made you an admin of {company}"),
        Event::PlanOrdered { .. } => format!("{company} ordered Premium"),
        Event::PlanOrderDecided { approved: true, .. } => {
            format!("{company} is on Premium: the payment is confirmed")
        }
        Event::PlanOrderDecided { .. } => format!("The Premium order for {company} was declined"),
        Event::PlanExpiring { expires_at, .. } => {
            format!(
                "Premium for {company} ends on {}",
                format_date(expires_at.date_naive())
            )
        }
        Event::VerificationRequested { .. } => format!("{company} asked to be verified"),
        Event::VerificationDecided { approved: true, .. } => format!("{company} is now verified"),
        Event::VerificationDecided { .. } => format!("{company} could not be verified"),
        Event::ReportFiled { .. } => "A new report is waiting for review".to_owned(),
        Event::ContentHidden { content } => {
            format!("A moderator hid your {}", describe_content(content, title))
        }
        Event::ContentRestored { content } => format!(
            "A moderator restored your {}",
            describe_content(content, title)
        ),
    }
}

fn describe_content(content: Subject, title: &str) -> String {
    match content {
        Subject::OwnProfile => "profile".to_owned(),
        Subject::Post(_) => "post".to_owned(),
        Subject::Comment(_) => "comment".to_owned(),
        Subject::Reply(_) => "reply".to_owned(),
        Subject::Message(_) => "message".to_owned(),
        Subject::Thread(_) => format!("thread “{title}”"),
        Subject::Project(_) => format!("project “{title}”"),
        Subject::Job(_) => format!("job “{title}”"),
        Subject::Company(_) => format!("company page “{title}”"),
        _ => "content".to_owned(),
    }
}

fn format_date(date: NaiveDate) -> String {
    date.format("%-d %B %Y").to_string()
}

fn build_link(row: &NotificationRow) -> String {
    let id = row.link_id;
    match *row.event {
        Event::ConnectionRequested => "/connections".to_owned(),
        Event::PlanOrdered { .. } => "/moderation/plan-orders".to_owned(),
        Event::VerificationRequested { .. } => "/moderation/verifications".to_owned(),
        Event::PlanOrderDecided { .. } | Event::PlanExpiring { .. } => {
            format!("/companies/{id}/plan")
        }
        Event::CompanyAdminAdded { .. } | Event::VerificationDecided { .. } => {
            format!("/companies/{id}/console")
        }
        event => match event.get_subject() {
            Subject::Connection | Subject::Follow => format!("/members/{id}"),
            Subject::OwnProfile | Subject::Certification(_) => "/profile".to_owned(),
            Subject::Post(_) | Subject::PostLikes(_) | Subject::Comment(_) => {
                format!("/posts/{id}")
            }
            Subject::Thread(_) | Subject::Reply(_) => format!("/forum/threads/{id}"),
            Subject::Application(_) | Subject::OwnApplication(_) => format!("/applications/{id}"),
            Subject::Company(_) => format!("/companies/{id}"),
            Subject::Job(_) => format!("/jobs/{id}"),
            Subject::Message(_) => format!("/messages/{id}"),
            Subject::Project(_) => format!("/projects/{id}"),
            Subject::Report(_) => "/moderation/reports".to_owned(),
        },
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn excerpt_joins_lines() {
        assert_eq!(
            create_excerpt("Crew change\n\n  today"),
            "Crew change today"
        );
    }

    #[test]
    fn excerpt_truncates_by_code_point() {
        assert_eq!(
            create_excerpt(&"ø".repeat(141)),
            format!("{}…", "ø".repeat(139))
        );
    }
}
