use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::types::ApplicationNote;

pub async fn list_notes(
    connection: &mut PgConnection,
    application_id: Uuid,
) -> sqlx::Result<Vec<ApplicationNote>> {
    sqlx::query_as!(
        ApplicationNote,
        r#"SELECT id, text, created_at,
                  (SELECT summarize_member(profiles) FROM profiles WHERE user_id = author_id)
                      AS "author: _"
           FROM application_notes WHERE application_id = $1 ORDER BY created_at, id"#,
        application_id
    )
    .fetch_all(connection)
    .await
}

pub async fn insert_note(
    connection: &mut PgConnection,
    note_id: Uuid,
    application_id: Uuid,
    author_id: Uuid,
    text: &str,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO application_notes (id, application_id, author_id, text, created_at)
         VALUES ($1, $2, $3, $4, $5) ON CONFLICT (id) DO NOTHING",
        note_id,
        application_id,
        author_id,
        text,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_note(
    connection: &mut PgConnection,
    application_id: Uuid,
    note_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM application_notes WHERE application_id = $1 AND id = $2",
        application_id,
        note_id
    )
    .execute(connection)
    .await?;
    Ok(())
}
