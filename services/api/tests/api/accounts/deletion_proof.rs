use serde_json::json;

use super::fixtures::request_deletion;
use crate::support::*;

#[tokio::test]
async fn missing_or_wrong_proof_deletes_nothing() {
    let app = spawn_app().await;
    let member = app.create_member().await;

    for (proof, field_name) in [
        (json!({}), "password"),
        (json!({ "password": "not-the-password" }), "password"),
        (json!({ "code": "ABCD2345" }), "code"),
    ] {
        request_deletion(&member, proof)
            .await
            .expect_field_error(field_name);
    }

    assert_eq!(app.count_rows("users").await, 1);
}

#[tokio::test]
async fn deletion_code_replaces_the_password() {
    let app = spawn_app().await;
    let member = app.create_member().await;
    member
        .post("/me/deletion-code", json!({}))
        .await
        .expect_success();
    let code = app.read_mailed_code(&member.email).await;

    request_deletion(&member, json!({ "code": code }))
        .await
        .expect_success();

    assert_eq!(app.count_rows("users").await, 0);
}

#[tokio::test]
async fn sign_in_code_is_refused() {
    let app = spawn_app().await;
    let member = app.create_member().await;
    app.client
        .post("/auth/magic-link", json!({ "email": member.email }))
        .await
        .expect_success();
    let code = app.read_mailed_code(&member.email).await;

    request_deletion(&member, json!({ "code": code }))
        .await
        .expect_field_error("code");
}
