//! Checks media on the S3-compatible store at `MEDIA_STORE_URL`; see `docs/reliability.md`.

use std::{env, net::TcpListener, sync::Arc, time::Duration};

use crewgrid_api::{config::Variables, gateways::open_media_store};
use crewgrid_dev::{
    api_client::{ApiClient, JsonExt, send_request},
    config::read_test_config,
    database::TemporaryDatabase,
    files::{create_pdf, render_png},
    members::{PASSWORD, generate_email},
    process::{ServerProcess, create_serve_command},
};
use futures_util::TryStreamExt;
use object_store::ObjectStore;
use reqwest::Method;
use serde_json::json;
use tokio::time::{sleep, timeout};
use url::Url;
use uuid::Uuid;

/// One account, signed in to two instances that share a new prefix of the store.
struct Deployment {
    first_client: ApiClient,
    second_client: ApiClient,
    store: Arc<dyn ObjectStore>,
    _processes: [ServerProcess; 2],
    _smtp_listener: TcpListener,
    _database: TemporaryDatabase,
}

fn generate_store_url() -> Url {
    let variables = Variables::from_environment();
    for name in ["AWS_ACCESS_KEY_ID", "AWS_SECRET_ACCESS_KEY"] {
        variables.require::<String>(name).unwrap();
    }
    let mut url: Url = variables.require("MEDIA_STORE_URL").unwrap();
    assert_eq!(url.scheme(), "s3", "MEDIA_STORE_URL must start with s3://");
    url.path_segments_mut()
        .unwrap()
        .pop_if_empty()
        .push(&format!("check-{}", Uuid::new_v4()));
    url
}

impl Deployment {
    async fn start() -> Self {
        let store_url = generate_store_url();
        let mut config = read_test_config().unwrap();
        let database = TemporaryDatabase::create(&config.database).await.unwrap();
        config.database = database.options.clone();
        let smtp_listener = TcpListener::bind("127.0.0.1:0").unwrap();
        let mut command = create_serve_command(env!("CARGO_BIN_EXE_crewgrid-api"), &config);
        command
            .envs(env::vars().filter(|(name, _)| name.starts_with("AWS_")))
            .env("MEDIA_STORE_URL", store_url.as_str())
            .env(
                "SMTP_URL",
                format!("smtp://{}", smtp_listener.local_addr().unwrap()),
            );
        let first = ServerProcess::start(&mut command).await.unwrap();
        let second = ServerProcess::start(&mut command).await.unwrap();

        let credentials = json!({ "email": generate_email(), "password": PASSWORD });
        let session = first
            .client
            .post("/auth/register", credentials)
            .await
            .expect_success();
        Self {
            first_client: first.client.with_token(session.get_str("accessToken")),
            second_client: second.client.with_token(session.get_str("accessToken")),
            store: open_media_store(&store_url).unwrap(),
            _processes: [first, second],
            _smtp_listener: smtp_listener,
            _database: database,
        }
    }

    /// Uploads to the first instance and returns the file's URL.
    async fn upload_file(&self, purpose: &str, content: Vec<u8>) -> String {
        let response = self
            .first_client
            .upload_file(purpose, "file", content)
            .await;
        response.expect_success().get_str("url").to_owned()
    }

    async fn count_objects(&self) -> usize {
        let objects: Vec<_> = self.store.list(None).try_collect().await.unwrap();
        objects.len()
    }

    /// Deletes the account, and asserts that its files leave the store.
    async fn delete_account(self) {
        assert_ne!(self.count_objects().await, 0);
        let request = self.first_client.build_request(Method::DELETE, "/me");
        send_request(request.json(&json!({ "password": PASSWORD })))
            .await
            .expect_success();

        let wait_until_empty = async {
            while self.count_objects().await > 0 {
                sleep(Duration::from_millis(200)).await;
            }
        };
        timeout(Duration::from_secs(30), wait_until_empty)
            .await
            .expect("objects remain after account deletion");
    }
}

#[tokio::test]
async fn cv_is_served_unchanged_by_another_instance() {
    let deployment = Deployment::start().await;
    let content = create_pdf(&[&"Offshore technician. ".repeat(200_000)]);

    let url = deployment.upload_file("cv", content.clone()).await;

    assert!(deployment.second_client.get(url).await.bytes == content);
    deployment.delete_account().await;
}

#[tokio::test]
async fn image_and_thumbnail_are_served_by_another_instance() {
    let deployment = Deployment::start().await;
    let svg = r#"<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="100"/>"#;

    let url = deployment.upload_file("post_image", render_png(svg)).await;

    for (path, expected_width) in [(format!("{url}/thumbnail"), 720), (url, 1000)] {
        let content = deployment.second_client.get(path).await.bytes;
        assert_eq!(
            image::load_from_memory(&content).unwrap().width(),
            expected_width
        );
    }
    deployment.delete_account().await;
}
