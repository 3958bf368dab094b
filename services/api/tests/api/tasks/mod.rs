use crewgrid_api::{
    features::media::DeleteUnusedMedia, startup::create_task_worker, tasks::enqueue_tasks,
};
use serde_json::json;
use sqlx::types::Json;

use crate::support::*;

#[tokio::test]
async fn every_scheduled_task_completes_with_its_scheduled_payload() {
    let app = spawn_app().await;
    let worker = create_task_worker(&app.state).await.unwrap();
    for schedule in worker.crontabs() {
        sqlx::query("SELECT FROM graphile_worker.add_job($1, $2::json)")
            .bind(&schedule.task_identifier)
            .bind(Json(&schedule.payload))
            .execute(&app.state.pool)
            .await
            .unwrap();
    }
    assert_ne!(app.count_rows("graphile_worker.jobs").await, 0);

    app.run_pending_tasks().await.unwrap();

    assert_eq!(app.count_rows("graphile_worker.jobs").await, 0);
}

#[tokio::test]
async fn sign_in_mail_is_queued_ahead_of_earlier_tasks() {
    let app = spawn_app().await;
    let mut connection = app.state.pool.acquire().await.unwrap();
    enqueue_tasks(&mut connection, &[DeleteUnusedMedia {}])
        .await
        .unwrap();

    app.client
        .post("/auth/magic-link", json!({ "email": generate_email() }))
        .await
        .expect_success();

    let query = "SELECT task_identifier FROM graphile_worker.jobs ORDER BY priority, run_at";
    let identifiers: Vec<String> = sqlx::query_scalar(query)
        .fetch_all(&mut *connection)
        .await
        .unwrap();
    assert_eq!(identifiers, ["send_challenge_mail", "delete_unused_media"]);
}
