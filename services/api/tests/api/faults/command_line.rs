use std::process::Output;

use crewgrid_dev::process::format_database_url;
use tokio::process::Command;

use super::fixtures::BINARY_PATH;
use crate::support::*;

/// Runs the binary with `DATABASE_URL` as its only variable.
async fn run_command(app: &TestApp, arguments: &[&str]) -> Output {
    let database_url = format_database_url(&app.state.config.database);
    let mut command = Command::new(BINARY_PATH);
    command
        .args(arguments)
        .env_clear()
        .env("DATABASE_URL", database_url.as_str());
    command.output().await.unwrap()
}

#[track_caller]
fn assert_failure(output: &Output, expected_message: &str) {
    assert_eq!(output.status.code(), Some(1), "{output:?}");
    assert!(
        String::from_utf8_lossy(&output.stderr).contains(expected_message),
        "{output:?}"
    );
}

#[tokio::test]
async fn grant_moderator_applies_to_an_existing_access_token() {
    let app = spawn_app().await;
    let member = app.create_member().await;

    let output = run_command(&app, &["grant-moderator", &member.email.to_uppercase()]).await;

    assert!(output.status.success(), "{output:?}");
    member.get("/moderation/reports").await.expect_success();
}

#[tokio::test]
async fn grant_moderator_fails_for_an_unknown_address() {
    let app = spawn_app().await;

    let output = run_command(&app, &["grant-moderator", "nobody@crewgrid.test"]).await;

    assert_failure(
        &output,
        "no account has the confirmed email address nobody@crewgrid.test",
    );
}

#[tokio::test]
async fn serve_fails_and_names_a_missing_variable() {
    let output = run_command(&spawn_app().await, &["serve"]).await;

    assert_failure(&output, "JWT_SECRET is not set");
}
