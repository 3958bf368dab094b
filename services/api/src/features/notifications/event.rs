//! What can be notified, and the rules for each kind. `text.rs` has the wording.

use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::types::NotificationTopic;

/// Stored as JSON, so a variant must not hold a member's id or name.
#[derive(Clone, Copy, Debug, Serialize, Deserialize)]
#[serde(tag = "kind", rename_all = "snake_case")]
pub enum NotificationEvent {
    ConnectionRequested,
    ConnectionAccepted,
    Followed,
    PostLiked {
        post_id: Uuid,
    },
    PostCommented {
        comment_id: Uuid,
    },
    ThreadReplied {
        reply_id: Uuid,
    },
    ReplyMarkedAsAnswer {
        reply_id: Uuid,
    },
    ProjectJoined {
        project_id: Uuid,
    },
    ProjectTransferred {
        project_id: Uuid,
    },
    ApplicationReceived {
        application_id: Uuid,
    },
    ApplicationStatusChanged {
        job_id: Uuid,
        outcome: ApplicationOutcome,
    },
    JobClosed {
        job_id: Uuid,
    },
    JobPublished {
        job_id: Uuid,
    },
    SavedSearchMatched {
        job_id: Uuid,
    },
    CertificationExpiring {
        certification_id: Uuid,
        expiry_date: NaiveDate,
        threshold_days: i32,
    },
    CompanyAdminAdded {
        company_id: Uuid,
    },
    PlanOrdered {
        company_id: Uuid,
    },
    PlanOrderDecided {
        company_id: Uuid,
        approved: bool,
    },
    PlanExpiring {
        company_id: Uuid,
        expires_at: DateTime<Utc>,
        threshold_days: i32,
    },
    VerificationRequested {
        company_id: Uuid,
    },
    VerificationDecided {
        company_id: Uuid,
        approved: bool,
    },
    ReportFiled {
        report_id: Uuid,
    },
    ContentHidden {
        content: Subject,
    },
    ContentRestored {
        content: Subject,
    },
}

#[derive(Clone, Copy, Debug, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum ApplicationOutcome {
    Reviewed,
    Shortlisted,
    Rejected,
    Hired,
}

/// The record that a notification is about. The notification is listed only while the SQL function
/// `describe_notification_subject` finds that record visible to the recipient.
#[derive(Clone, Copy, Debug, Serialize, Deserialize)]
#[serde(tag = "type", content = "id", rename_all = "snake_case")]
pub enum Subject {
    /// The connection between the actor and the recipient, or the actor's pending request for it.
    Connection,
    /// The actor's follow of the recipient.
    Follow,
    OwnProfile,
    /// The likes of the post with this id.
    PostLikes(Uuid),
    /// The recipient's application to the job with this id.
    OwnApplication(Uuid),
    Application(Uuid),
    Certification(Uuid),
    Comment(Uuid),
    Company(Uuid),
    Job(Uuid),
    Message(Uuid),
    Post(Uuid),
    Project(Uuid),
    Reply(Uuid),
    Report(Uuid),
    Thread(Uuid),
}

impl NotificationEvent {
    pub(super) fn get_topic(self) -> NotificationTopic {
        match self {
            Self::ConnectionRequested | Self::ConnectionAccepted => NotificationTopic::Connections,
            Self::Followed => NotificationTopic::Follows,
            Self::PostLiked { .. } => NotificationTopic::Likes,
            Self::PostCommented { .. } => NotificationTopic::Comments,
            Self::ThreadReplied { .. } | Self::ReplyMarkedAsAnswer { .. } => {
                NotificationTopic::Forum
            }
            Self::ProjectJoined { .. } | Self::ProjectTransferred { .. } => {
                NotificationTopic::Projects
            }
            Self::ApplicationReceived { .. }
            | Self::ApplicationStatusChanged { .. }
            | Self::JobClosed { .. } => NotificationTopic::Applications,
            Self::JobPublished { .. } => NotificationTopic::FollowedCompanies,
            Self::SavedSearchMatched { .. } => NotificationTopic::JobAlerts,
            Self::CertificationExpiring { .. } => NotificationTopic::Certifications,
            Self::CompanyAdminAdded { .. }
            | Self::PlanOrderDecided { .. }
            | Self::PlanExpiring { .. }
            | Self::VerificationDecided { .. } => NotificationTopic::CompanyAdmin,
            Self::PlanOrdered { .. }
            | Self::VerificationRequested { .. }
            | Self::ReportFiled { .. }
            | Self::ContentHidden { .. }
            | Self::ContentRestored { .. } => NotificationTopic::Moderation,
        }
    }

    pub(super) fn get_subject(self) -> Subject {
        match self {
            Self::ConnectionRequested | Self::ConnectionAccepted => Subject::Connection,
            Self::Followed => Subject::Follow,
            Self::PostLiked { post_id } => Subject::PostLikes(post_id),
            Self::PostCommented { comment_id } => Subject::Comment(comment_id),
            Self::ThreadReplied { reply_id } | Self::ReplyMarkedAsAnswer { reply_id } => {
                Subject::Reply(reply_id)
            }
            Self::ProjectJoined { project_id } | Self::ProjectTransferred { project_id } => {
                Subject::Project(project_id)
            }
            Self::ApplicationReceived { application_id } => Subject::Application(application_id),
            Self::ApplicationStatusChanged { job_id, .. } | Self::JobClosed { job_id } => {
                Subject::OwnApplication(job_id)
            }
            Self::JobPublished { job_id } | Self::SavedSearchMatched { job_id } => {
                Subject::Job(job_id)
            }
            Self::CertificationExpiring {
                certification_id, ..
            } => Subject::Certification(certification_id),
            Self::CompanyAdminAdded { company_id }
            | Self::PlanOrdered { company_id }
            | Self::PlanOrderDecided { company_id, .. }
            | Self::PlanExpiring { company_id, .. }
            | Self::VerificationRequested { company_id }
            | Self::VerificationDecided { company_id, .. } => Subject::Company(company_id),
            Self::ReportFiled { report_id } => Subject::Report(report_id),
            Self::ContentHidden { content } | Self::ContentRestored { content } => content,
        }
    }

    /// A recipient has one notification for each key and stored actor. Without a key, every
    /// occurrence is a new notification.
    pub(super) fn get_deduplication_key(self) -> Option<String> {
        Some(match self {
            Self::ConnectionRequested => "request".to_owned(),
            Self::ConnectionAccepted => "acceptance".to_owned(),
            Self::Followed => "follow".to_owned(),
            Self::PostLiked { post_id } => format!("like:{post_id}"),
            Self::PostCommented { comment_id } => format!("comment:{comment_id}"),
            Self::ThreadReplied { reply_id } => format!("reply:{reply_id}"),
            Self::ReplyMarkedAsAnswer { reply_id } => format!("answer:{reply_id}"),
            Self::ProjectJoined { project_id } => format!("join:{project_id}"),
            Self::ApplicationReceived { application_id } => format!("application:{application_id}"),
            Self::JobClosed { job_id } => format!("closure:{job_id}"),
            // A follower whose saved search also matches is notified of the job once.
            Self::JobPublished { job_id } | Self::SavedSearchMatched { job_id } => {
                format!("job:{job_id}")
            }
            Self::CertificationExpiring {
                certification_id,
                expiry_date,
                threshold_days,
            } => {
                format!("certification:{certification_id}:{expiry_date}:{threshold_days}")
            }
            Self::PlanExpiring {
                company_id,
                expires_at,
                threshold_days,
            } => {
                format!("plan:{company_id}:{expires_at}:{threshold_days}")
            }
            Self::ReportFiled { report_id } => format!("report:{report_id}"),
            _ => return None,
        })
    }

    /// Whether a repeat makes the existing notification new and unread, without another delivery.
    pub(super) fn is_renewed_by_repeat(self) -> bool {
        matches!(
            self,
            Self::PostLiked { .. } | Self::ConnectionRequested | Self::ConnectionAccepted
        )
    }

    /// Whether the recipient learns who acted. A reporter, moderator or recruiter stays anonymous.
    pub(super) fn reveals_actor(self) -> bool {
        matches!(
            self,
            Self::ConnectionRequested
                | Self::ConnectionAccepted
                | Self::Followed
                | Self::PostLiked { .. }
                | Self::PostCommented { .. }
                | Self::ThreadReplied { .. }
                | Self::ReplyMarkedAsAnswer { .. }
                | Self::ProjectJoined { .. }
                | Self::ApplicationReceived { .. }
                | Self::CompanyAdminAdded { .. }
        )
    }

    /// Whether all actors share one notification, which reads them from its subject.
    pub(super) fn is_grouped(self) -> bool {
        matches!(self, Self::PostLiked { .. })
    }
}
