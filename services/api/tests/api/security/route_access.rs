use uuid::Uuid;

use super::operations::{Operation, list_operations};
use crate::support::*;

/// `GET /media/{id}` is public only for the id of an avatar or a company image.
const PUBLIC_OPERATIONS: [&str; 9] = [
    "GET /health/live",
    "GET /health/ready",
    "HEAD /health/live",
    "POST /auth/login",
    "POST /auth/magic",
    "POST /auth/magic-link",
    "POST /auth/password-reset",
    "POST /auth/password-reset-code",
    "POST /auth/register",
];

/// Calls each operation, and returns the sorted names of those that answer another status.
async fn list_operations_without_status(
    client: &ApiClient,
    operations: &[Operation],
    expected_status: u16,
) -> Vec<String> {
    let mut names = Vec::new();
    for operation in operations {
        let path = operation.build_path(&Uuid::new_v4().to_string());
        let response = send_request(client.build_request(operation.method.clone(), path)).await;
        if response.status != expected_status {
            names.push(operation.format_name());
        }
    }
    names.sort();
    names
}

#[tokio::test]
async fn every_route_outside_the_public_list_returns_401_without_a_token() {
    let app = spawn_app().await;

    let names = list_operations_without_status(&app.client, &list_operations(), 401).await;

    assert_eq!(names, PUBLIC_OPERATIONS);
}

#[tokio::test]
async fn every_moderation_route_returns_403_to_a_member() {
    let app = spawn_app().await;
    let member = app.create_member().await;
    let mut operations = list_operations();
    operations.retain(|operation| operation.path.starts_with("/moderation/"));
    assert!(!operations.is_empty());

    let names = list_operations_without_status(&member, &operations, 403).await;

    assert!(names.is_empty(), "not refused: {names:?}");
}

#[tokio::test]
async fn every_read_route_returns_404_for_an_unknown_id() {
    let app = spawn_app().await;
    let member = app.create_member().await;
    let mut operations = list_operations();
    operations.retain(Operation::is_read_by_id);
    assert!(!operations.is_empty());

    let names = list_operations_without_status(&member, &operations, 404).await;

    assert!(names.is_empty(), "no 404 from {names:?}");
}

#[tokio::test]
async fn migrations_create_no_account() {
    assert_eq!(spawn_app().await.count_rows("users").await, 0);
}
