use crewgrid_dev::socket_client::SocketClient;
use reqwest::Method;
use serde_json::json;

use super::fixtures::*;
use crate::support::*;

/// Sends SIGTERM while `request` is blocked on its write to `table_name`, and releases the write
/// once the server is no longer ready.
async fn terminate_during_write<T>(
    server: &ProductionServer,
    table_name: &str,
    request: impl Future<Output = T>,
) -> T {
    let lock = lock_table(&server.app, table_name).await;
    let terminate_process = async {
        wait_for_blocked_writes(&server.app, 1).await;
        server.process.send_sigterm().unwrap();
        wait_until(async || {
            let result = server
                .app
                .client
                .build_request(Method::GET, "/health/ready")
                .send()
                .await;
            !result.is_ok_and(|response| response.status().is_success())
        })
        .await;
        lock.rollback().await.unwrap();
    };
    tokio::join!(request, terminate_process).0
}

#[tokio::test]
async fn request_in_flight_finishes_before_a_clean_exit() {
    let mut server = ProductionServer::start().await;
    let author = server.app.create_member().await;

    terminate_during_write(&server, "posts", create_post(&author, json!({}))).await;

    assert!(server.process.wait_for_exit().await.unwrap().success());
    assert_eq!(server.app.count_rows("posts").await, 1);
}

#[tokio::test]
async fn open_socket_is_closed_with_the_restart_code() {
    let server = ProductionServer::start().await;
    let member = server.app.create_member().await;
    let mut socket = SocketClient::connect(&member).await.unwrap();

    server.process.send_sigterm().unwrap();

    assert_eq!(socket.wait_for_close().await, Some(1012));
}

#[tokio::test]
async fn sign_out_in_flight_closes_a_socket_on_another_instance() {
    let server = ProductionServer::start().await;
    let member = server.app.create_member().await;
    let other_instance_client = create_client(&server.app.url, &member);
    let mut socket = SocketClient::connect(&other_instance_client).await.unwrap();

    terminate_during_write(
        &server,
        "access_tokens",
        member.post("/auth/logout", json!({})),
    )
    .await;

    assert_eq!(socket.wait_for_close().await, Some(4401));
}
