use sqlx::PgConnection;
use uuid::Uuid;

use super::types::ReportTargetType as Target;
use crate::features::{
    chat, companies, forum, jobs, notifications::Subject, posts, profiles, projects,
};

pub async fn set_target_hidden(
    connection: &mut PgConnection,
    target_type: Target,
    id: Uuid,
    hidden: bool,
) -> sqlx::Result<()> {
    match target_type {
        Target::Post => posts::set_post_hidden(connection, id, hidden).await,
        Target::Comment => posts::set_comment_hidden(connection, id, hidden).await,
        Target::Thread => forum::set_thread_hidden(connection, id, hidden).await,
        Target::Reply => forum::set_reply_hidden(connection, id, hidden).await,
        Target::Project => projects::set_project_hidden(connection, id, hidden).await,
        Target::Job => jobs::set_job_hidden(connection, id, hidden).await,
        Target::Company => companies::set_company_hidden(connection, id, hidden).await,
        Target::Profile => profiles::set_profile_hidden(connection, id, hidden).await,
        Target::Message => chat::set_message_hidden(connection, id, hidden).await,
    }
}

pub fn to_notification_subject(target_type: Target, id: Uuid) -> Subject {
    match target_type {
        Target::Post => Subject::Post(id),
        Target::Comment => Subject::Comment(id),
        Target::Thread => Subject::Thread(id),
        Target::Reply => Subject::Reply(id),
        Target::Project => Subject::Project(id),
        Target::Job => Subject::Job(id),
        Target::Company => Subject::Company(id),
        Target::Profile => Subject::OwnProfile,
        Target::Message => Subject::Message(id),
    }
}
