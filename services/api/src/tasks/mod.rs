//! Background work in a PostgreSQL queue. A task is a type that implements `TaskHandler`.
//!
//! The queue logs the payload of a failed task, so a payload holds only ids.

use std::time::Duration;

use graphile_worker::{Cron, CrontabFill, TaskHandler, WorkerContext, WorkerOptions};
use serde_json::json;
use sqlx::{PgConnection, types::Json};

use crate::state::AppState;

const CONCURRENT_TASK_COUNT: usize = 4;
/// One connection for each task, one for `LISTEN`, and one for the heartbeat and the schedules.
pub const WORKER_POOL_SIZE: u32 = CONCURRENT_TASK_COUNT as u32 + 2;
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(15);
/// After this long without a heartbeat, another worker takes over a killed worker's tasks.
const HEARTBEAT_TIMEOUT: Duration = Duration::from_secs(90);
// The queue runs the task with the lowest value first.
const URGENT_PRIORITY: i16 = -1;
const DEFAULT_PRIORITY: i16 = 0;

/// Enqueues `tasks` on `connection`, so that they commit or roll back with the caller's transaction.
pub async fn enqueue_tasks<Task: TaskHandler>(
    connection: &mut PgConnection,
    tasks: &[Task],
) -> sqlx::Result<()> {
    enqueue_with_priority(connection, tasks, DEFAULT_PRIORITY).await
}

/// As [`enqueue_tasks`], ahead of any backlog, for a `task` whose result a user is waiting for.
pub async fn enqueue_urgent_task<Task: TaskHandler>(
    connection: &mut PgConnection,
    task: Task,
) -> sqlx::Result<()> {
    enqueue_with_priority(connection, &[task], URGENT_PRIORITY).await
}

async fn enqueue_with_priority<Task: TaskHandler>(
    connection: &mut PgConnection,
    tasks: &[Task],
    priority: i16,
) -> sqlx::Result<()> {
    if tasks.is_empty() {
        return Ok(());
    }
    let specs: Vec<_> = tasks
        .iter()
        .map(
            |task| json!({ "identifier": Task::IDENTIFIER, "payload": task, "priority": priority }),
        )
        .collect();
    // Outside a worker, `WorkerUtils::add_jobs` logs a warning for each task; the SQL API does not.
    sqlx::query(
        "SELECT FROM graphile_worker.add_jobs(ARRAY(
             SELECT jsonb_populate_recordset(NULL::graphile_worker.job_spec, $1)
         ))",
    )
    .bind(Json(specs))
    .execute(connection)
    .await?;
    Ok(())
}

/// Times are in UTC.
pub enum Schedule {
    EveryMinutes(u32),
    Hourly { minute: u32 },
    Daily { hour: u32, minute: u32 },
}

/// Registers `Task` and runs its default value on `schedule`, once across all instances.
pub fn schedule_task<Task: TaskHandler + Default>(
    options: WorkerOptions,
    schedule: Schedule,
) -> anyhow::Result<WorkerOptions> {
    // With a `fill` of one period, a worker that starts enqueues the latest run if it was missed.
    let cron = match schedule {
        Schedule::EveryMinutes(count) => {
            Cron::every_n_minutes(count)?.fill(CrontabFill::minutes(count))
        }
        Schedule::Hourly { minute } => Cron::hourly_at(minute)?.fill(CrontabFill::hours(1)),
        Schedule::Daily { hour, minute } => {
            Cron::daily_at(hour, minute)?.fill(CrontabFill::days(1))
        }
    };
    // Without a payload the scheduler enqueues null, which a struct cannot deserialize.
    Ok(options
        .define_job::<Task>()
        .with_cron(cron.payload(Task::default())?))
}

pub fn get_state(context: &WorkerContext) -> &AppState {
    context
        .get_ext()
        .expect("create_worker_options registers AppState")
}

pub fn create_worker_options(state: &AppState) -> WorkerOptions {
    WorkerOptions::default()
        .pg_pool(state.pool.clone())
        .concurrency(CONCURRENT_TASK_COUNT)
        .heartbeat_interval(HEARTBEAT_INTERVAL)
        .sweep_threshold(HEARTBEAT_TIMEOUT)
        .listen_os_shutdown_signals(false)
        .shutdown_signal(state.shutdown.clone().cancelled_owned())
        .add_extension(state.clone())
}
