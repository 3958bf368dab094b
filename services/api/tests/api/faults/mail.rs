use serde_json::json;

use super::{fixtures::*, proxy::LinkState};
use crate::support::*;

const EMAIL: &str = "tech@crewgrid.test";

async fn request_magic_link(server: &ProductionServer) {
    let response = server
        .app
        .client
        .post("/auth/magic-link", json!({ "email": EMAIL }))
        .await;
    assert_eq!(response.status, 202);
}

/// Asserts that exactly one message arrives, and that its code signs in.
async fn assert_code_is_delivered(server: &ProductionServer) {
    wait_until(async || server.app.count_rows("graphile_worker.jobs").await == 0).await;
    let [message] = &server.smtp_server.wait_for_messages().await[..] else {
        panic!("more than one message was sent");
    };
    assert!(message.contains(&format!("To: {EMAIL}\r\n")), "{message}");
    let code = message
        .lines()
        .find(|line| line.len() == 8 && *line == line.to_uppercase());
    let proof = json!({ "email": EMAIL, "code": code });
    server
        .app
        .client
        .post("/auth/magic", proof)
        .await
        .expect_success();
}

#[tokio::test]
async fn sign_in_code_is_delivered_over_smtp() {
    let server = ProductionServer::start().await;

    request_magic_link(&server).await;

    assert_code_is_delivered(&server).await;
}

#[tokio::test]
async fn mail_requested_during_an_smtp_outage_is_delivered_after_it() {
    let server = ProductionServer::start().await;
    server.smtp_server.proxy.set_state(LinkState::Closed);
    request_magic_link(&server).await;
    wait_for_row(
        &server.app,
        "SELECT FROM graphile_worker.jobs WHERE last_error LIKE '%SMTP%'",
    )
    .await;

    server.smtp_server.proxy.set_state(LinkState::Forwarding);

    assert_code_is_delivered(&server).await;
}

#[tokio::test]
async fn mail_that_a_killed_instance_was_sending_is_delivered_by_the_next() {
    let mut server = ProductionServer::start().await;
    let mail_task =
        "SELECT FROM graphile_worker.jobs WHERE task_identifier = 'send_challenge_mail'";
    server.smtp_server.proxy.set_state(LinkState::Silent);
    request_magic_link(&server).await;
    wait_for_row(
        &server.app,
        &format!("{mail_task} AND locked_at IS NOT NULL"),
    )
    .await;
    server.process.kill().unwrap();
    server.smtp_server.proxy.set_state(LinkState::Forwarding);

    // The two updates skip the heartbeat timeout and the retry delay.
    execute_sql(&server.app, "UPDATE graphile_worker._private_workers SET last_heartbeat_at = now() - interval '2 minutes'").await;
    server.restart_process().await;
    wait_for_row(&server.app, &format!("{mail_task} AND locked_at IS NULL")).await;
    execute_sql(
        &server.app,
        "UPDATE graphile_worker._private_jobs SET run_at = now()",
    )
    .await;

    assert_code_is_delivered(&server).await;
}
