use crewgrid_api::{database::MIGRATOR, startup::create_task_worker};
use crewgrid_dev::{
    database::{TemporaryDatabase, create_database_if_missing},
    feed_server::FeedServer,
    process::{ServerProcess, format_database_url},
};
use futures_util::future::join_all;
use sqlx::ConnectOptions;
use uuid::Uuid;

use super::{fixtures::*, smtp_server::SmtpServer};
use crate::support::*;

const RECORD_TASK_RUNS: &str = "
    CREATE TABLE task_runs (task_id integer, scheduled_at timestamptz);
    CREATE FUNCTION record_task_run() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        INSERT INTO task_runs VALUES (NEW.task_id, NEW.run_at);
        RETURN NULL;
    END $$;
    CREATE TRIGGER record_task_run AFTER UPDATE ON graphile_worker._private_jobs
    FOR EACH ROW WHEN (NEW.attempts > OLD.attempts) EXECUTE FUNCTION record_task_run()";

/// Starts two processes at the same time, with `variables` added to their environment.
async fn start_two_instances(app: &TestApp, variables: &[(&str, &str)]) -> Vec<ServerProcess> {
    let smtp_server = SmtpServer::start().await;
    join_all((0..2).map(|_| async {
        let mut command = create_command(app, &smtp_server);
        ServerProcess::start(command.envs(variables.iter().copied()))
            .await
            .unwrap()
    }))
    .await
}

/// Waits until both workers have started and the queue is empty, then stops the processes.
async fn drain_tasks(app: &TestApp, processes: Vec<ServerProcess>) {
    wait_until(async || app.count_rows("graphile_worker._private_workers").await >= 2).await;
    wait_until(async || app.count_rows("graphile_worker.jobs").await == 0).await;
    join_all(processes.into_iter().map(|mut process| async move {
        process.send_sigterm().unwrap();
        process.wait_for_exit().await.unwrap();
    }))
    .await;
}

#[tokio::test]
async fn two_instances_migrate_an_empty_database_once() {
    let app = spawn_app().await;
    let name = format!("crewgrid_test_{}", Uuid::new_v4().simple());
    let database = TemporaryDatabase {
        options: app.state.config.database.clone().database(&name),
    };
    create_database_if_missing(&database.options).await.unwrap();
    let database_url = format_database_url(&database.options);

    let processes = start_two_instances(&app, &[("DATABASE_URL", database_url.as_str())]).await;

    for process in &processes {
        assert_eq!(process.client.get("/health/ready").await.status, 200);
    }
    let migration_count: i64 =
        sqlx::query_scalar("SELECT count(*) FROM _sqlx_migrations WHERE success")
            .fetch_one(&mut database.options.connect().await.unwrap())
            .await
            .unwrap();
    assert_eq!(migration_count as usize, MIGRATOR.iter().count());
}

#[tokio::test]
async fn two_instances_run_each_missed_scheduled_task_once() {
    let app = spawn_app().await;
    let schedules = create_task_worker(&app.state)
        .await
        .unwrap()
        .crontabs()
        .clone();
    for schedule in &schedules {
        sqlx::query(
            "INSERT INTO graphile_worker._private_known_crontabs VALUES ($1, '2000-01-01')",
        )
        .bind(schedule.identifier())
        .execute(&app.state.pool)
        .await
        .unwrap();
    }
    execute_sql(&app, RECORD_TASK_RUNS).await;

    let processes = start_two_instances(&app, &[]).await;

    let query = format!(
        "SELECT FROM task_runs HAVING count(DISTINCT task_id) = {}",
        schedules.len()
    );
    wait_for_row(&app, &query).await;
    drain_tasks(&app, processes).await;
    let run_counts: Vec<i64> = sqlx::query_scalar(
        "SELECT DISTINCT count(*) FROM task_runs GROUP BY task_id, scheduled_at",
    )
    .fetch_all(&app.state.pool)
    .await
    .unwrap();
    assert_eq!(run_counts, [1]);
}

#[tokio::test]
async fn two_instances_fetch_a_news_feed_once_at_startup() {
    let app = spawn_app().await;
    let feeds = FeedServer::start().unwrap();
    let feed_url = feeds.get_feed_url("wire");
    // A later last run keeps the 15-minute schedule from fetching the feed during the test.
    let disable_schedule = "INSERT INTO graphile_worker._private_known_crontabs
                            VALUES ('ingest_news', now(), now() + interval '1 day')";
    execute_sql(&app, disable_schedule).await;

    // An instance that starts after a fetch repeats it, so no task may run until both have started.
    let queue_lock = lock_table(&app, "graphile_worker._private_jobs").await;
    let processes = start_two_instances(&app, &[("NEWS_FEED_URLS", feed_url.as_str())]).await;
    queue_lock.rollback().await.unwrap();

    drain_tasks(&app, processes).await;
    assert_eq!(feeds.list_response_statuses().len(), 1);
}
