use crewgrid_api::startup::create_task_worker;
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
