use std::{fs, net::TcpListener, time::Duration};

use crewgrid_dev::files::create_pdf;
use serde_json::json;
use tokio::time::timeout;

use super::fixtures::ProductionServer;
use crate::{jobs::fixtures::create_employer, support::*};

const CV_LINES: &[&str] = &["Alex Morgan", "Offshore Technician"];

async fn send_cv(applicant: &ApiClient) -> ApiResponse {
    applicant
        .upload_file("cv", "cv.pdf", create_pdf(CV_LINES))
        .await
}

/// Sends a CV while a file is in place of the media directory, which fails writes for root too.
async fn send_cv_during_outage(app: &TestApp, applicant: &ApiClient) -> ApiResponse {
    let path = app.media_directory.path();
    fs::remove_dir(path).unwrap();
    fs::write(path, "").unwrap();
    let response = send_cv(applicant).await;
    fs::remove_file(path).unwrap();
    fs::create_dir(path).unwrap();
    response
}

async fn apply_to_new_job(app: &TestApp, applicant: &ApiClient, cv_url: &str) -> ApiResponse {
    let job_id = create_employer(app).await.create_job(json!({})).await;
    applicant
        .post(
            format!("/jobs/{job_id}/applications"),
            json!({ "cvUrl": cv_url }),
        )
        .await
}

#[tokio::test]
async fn cv_that_the_store_failed_to_write_cannot_be_submitted() {
    let server = ProductionServer::start().await;
    let applicant = server.app.create_member().await;
    send_cv_during_outage(&server.app, &applicant)
        .await
        .expect_error(503, "service_unavailable");
    let cv_url: String = sqlx::query_scalar("SELECT '/media/' || media_id FROM orphaned_files")
        .fetch_one(&server.app.state.pool)
        .await
        .unwrap();

    let response = apply_to_new_job(&server.app, &applicant, &cv_url).await;

    response.expect_field_error("cvUrl");
    assert_eq!(server.app.count_rows("applications").await, 0);
}

#[tokio::test]
async fn application_retried_after_an_outage_has_its_cv() {
    let server = ProductionServer::start().await;
    let applicant = server.app.create_member().await;
    send_cv_during_outage(&server.app, &applicant).await;

    let upload = send_cv(&applicant).await.expect_success();
    let application = apply_to_new_job(&server.app, &applicant, upload.get_str("url"))
        .await
        .expect_success();

    assert_eq!(
        applicant.get(application.get_str("cvUrl")).await.bytes,
        create_pdf(CV_LINES)
    );
}

#[tokio::test]
async fn upload_returns_503_when_the_s3_server_never_answers() {
    let listener = TcpListener::bind("127.0.0.1:0").unwrap();
    let endpoint = format!("http://{}", listener.local_addr().unwrap());
    let variables = [
        ("MEDIA_STORE_URL", "s3://crewgrid"),
        ("AWS_ENDPOINT", &endpoint),
        ("AWS_ALLOW_HTTP", "true"),
        ("AWS_ACCESS_KEY_ID", "test"),
        ("AWS_SECRET_ACCESS_KEY", "test"),
    ];
    let server = ProductionServer::start_with(spawn_app().await, &variables).await;
    let applicant = server.app.create_member().await;

    let response = timeout(Duration::from_secs(60), send_cv(&applicant)).await;

    response.unwrap().expect_error(503, "service_unavailable");
}
