use std::ops::Deref;

use chrono::TimeDelta;
use crewgrid_api::{
    config::Config,
    features::auth,
    gateways::{Gateways, Mail, PushMessage},
    tasks::enqueue_tasks,
};
use crewgrid_dev::{
    config::read_test_config,
    database::{TemporaryDatabase, disable_synchronous_commit},
    fakes::Fakes,
    instance::ServerInstance,
    members,
};
use graphile_worker::TaskHandler;
use serde_json::{Value, json};
use sqlx::AssertSqlSafe;
use tempfile::TempDir;

use super::{SignedInMember, database::DatabaseGuard, generate_email};

/// The real server on a database of its own. It dereferences to its `ServerInstance`.
pub struct TestApp {
    // Fields drop in order, so the server stops before its database is dropped.
    pub instance: ServerInstance,
    pub fakes: Fakes,
    pub gateways: Gateways,
    pub media_directory: TempDir,
    _database: DatabaseGuard,
}

pub async fn spawn_app() -> TestApp {
    spawn_app_with(async |_, _| {}).await
}

/// `customize` can change the configuration and replace gateways before the server starts.
pub async fn spawn_app_with(customize: impl AsyncFnOnce(&mut Config, &mut Gateways)) -> TestApp {
    let mut config = read_test_config().unwrap();
    let database = TemporaryDatabase::create(&config.database).await.unwrap();
    config.database = disable_synchronous_commit(&database.options);
    let database = DatabaseGuard::new(database);
    let media_directory = tempfile::tempdir().unwrap();
    let fakes = Fakes::default();
    let mut gateways = fakes.create_gateways(media_directory.path()).unwrap();
    customize(&mut config, &mut gateways).await;

    let instance = ServerInstance::start(config, gateways.clone())
        .await
        .unwrap();
    TestApp {
        instance,
        fakes,
        gateways,
        media_directory,
        _database: database,
    }
}

impl Deref for TestApp {
    type Target = ServerInstance;

    fn deref(&self) -> &ServerInstance {
        &self.instance
    }
}

impl TestApp {
    /// Starts another server instance on the same database and gateways.
    pub async fn start_instance(&self) -> ServerInstance {
        ServerInstance::start(Config::clone(&self.state.config), self.gateways.clone())
            .await
            .unwrap()
    }

    /// Creates a confirmed, onboarded member in the category `upstream`.
    pub async fn create_member(&self) -> SignedInMember {
        self.create_member_with(json!({})).await
    }

    /// `profile` overrides fields of `POST /me/onboarding`.
    pub async fn create_member_with(&self, profile: Value) -> SignedInMember {
        members::create_member(&self.state, &self.client, &generate_email(), profile)
            .await
            .unwrap()
    }

    pub async fn create_moderator(&self) -> SignedInMember {
        let moderator = self.create_member().await;
        auth::grant_moderator(&self.state.pool, &moderator.email)
            .await
            .unwrap();
        moderator
    }

    pub fn advance_clock(&self, duration: TimeDelta) {
        self.fakes.clock.advance(duration);
    }

    /// Runs a scheduled task now, and asserts that no task failed.
    pub async fn run_task(&self, task: impl TaskHandler) {
        enqueue_tasks(&mut self.state.pool.acquire().await.unwrap(), &[task])
            .await
            .unwrap();
        self.run_pending_tasks().await.unwrap();
        let task_errors: Vec<String> = sqlx::query_scalar(
            "SELECT last_error FROM graphile_worker.jobs WHERE last_error IS NOT NULL",
        )
        .fetch_all(&self.state.pool)
        .await
        .unwrap();
        assert!(task_errors.is_empty(), "tasks failed: {task_errors:?}");
    }

    /// Runs the pending tasks and returns the mails to `recipient`, oldest first.
    pub async fn list_mails(&self, recipient: &str) -> Vec<Mail> {
        self.run_pending_tasks().await.unwrap();
        self.fakes.mailer.list_mails(recipient)
    }

    /// Runs the pending tasks and returns the pushes to `recipient`, oldest first.
    pub async fn list_pushes(&self, recipient: &SignedInMember) -> Vec<PushMessage> {
        self.run_pending_tasks().await.unwrap();
        self.fakes.push_gateway.list_messages(recipient.id)
    }

    /// Runs the failed tasks again without waiting for their backoff.
    pub async fn retry_failed_tasks(&self) {
        let query = "SELECT FROM graphile_worker.reschedule_jobs(
            ARRAY(SELECT id FROM graphile_worker.jobs WHERE attempts > 0), run_at := now()
        )";
        sqlx::query(query).execute(&self.state.pool).await.unwrap();
        self.run_pending_tasks().await.unwrap();
    }

    /// Returns the code in the latest mail to `recipient`.
    pub async fn read_mailed_code(&self, recipient: &str) -> String {
        let mail = self
            .list_mails(recipient)
            .await
            .pop()
            .expect("no mail was sent");
        mail.text
            .lines()
            .find(|line| line.len() == 8)
            .expect("the mail has no code")
            .to_owned()
    }

    pub async fn count_rows(&self, table_name: &str) -> i64 {
        sqlx::query_scalar(AssertSqlSafe(format!("SELECT count(*) FROM {table_name}")))
            .fetch_one(&self.state.pool)
            .await
            .unwrap()
    }

    /// Counts the files in the media store, thumbnails included.
    pub fn count_stored_files(&self) -> usize {
        let directories = std::fs::read_dir(self.media_directory.path()).unwrap();
        directories
            .map(|directory| {
                std::fs::read_dir(directory.unwrap().path())
                    .unwrap()
                    .count()
            })
            .sum()
    }
}
