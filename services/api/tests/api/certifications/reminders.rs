use chrono::TimeDelta;
use crewgrid_api::features::certifications::SendExpiryReminders;
use serde_json::{Value, json};

use crate::{profiles::fixtures::*, support::*};

fn build_certification(app: &TestApp, days_to_expiry: i64) -> Value {
    let expiry_date = app.state.clock.now().date_naive() + TimeDelta::days(days_to_expiry);
    build_entry("certifications", json!({ "expiryDate": expiry_date }))
}

async fn create_certification(app: &TestApp, owner: &ApiClient, days_to_expiry: i64) -> Value {
    create_entry(
        owner,
        "certifications",
        build_certification(app, days_to_expiry),
    )
    .await
}

/// Runs the reminder task and counts all reminders mailed to `owner` so far.
async fn count_reminders(app: &TestApp, owner: &SignedInMember) -> usize {
    app.run_task(SendExpiryReminders {}).await;
    app.list_mails(&owner.email).await.len()
}

#[tokio::test]
async fn reminder_is_sent_once_each_at_90_30_and_7_days() {
    let app = spawn_app().await;
    let owner = app.create_member().await;
    create_certification(&app, &owner, 91).await;
    let expiry_time = app.state.clock.now() + TimeDelta::days(91);

    for (days_to_expiry, expected_count) in
        [(91, 0), (90, 1), (31, 1), (30, 2), (8, 2), (7, 3), (0, 3)]
    {
        app.fakes
            .clock
            .set_time(expiry_time - TimeDelta::days(days_to_expiry));

        assert_eq!(
            count_reminders(&app, &owner).await,
            expected_count,
            "at {days_to_expiry} days"
        );
    }
}

#[tokio::test]
async fn reminder_names_the_certification_in_the_app() {
    let app = spawn_app().await;
    let owner = app.create_member().await;
    create_certification(&app, &owner, 30).await;

    app.run_task(SendExpiryReminders {}).await;

    let notifications = owner.get("/notifications").await.expect_success();
    assert!(notifications.get_items()[0].to_string().contains("BOSIET"));
}

#[tokio::test]
async fn certification_added_near_its_expiry_gets_one_reminder() {
    let app = spawn_app().await;
    let owner = app.create_member().await;

    create_certification(&app, &owner, 5).await;

    assert_eq!(count_reminders(&app, &owner).await, 1);
}

#[tokio::test]
async fn expired_certification_gets_no_reminder() {
    let app = spawn_app().await;
    let owner = app.create_member().await;

    create_certification(&app, &owner, -1).await;

    assert_eq!(count_reminders(&app, &owner).await, 0);
}

#[tokio::test]
async fn only_a_new_expiry_date_starts_the_reminders_again() {
    let app = spawn_app().await;
    let owner = app.create_member().await;
    let path = get_entry_path(
        "certifications",
        &create_certification(&app, &owner, 5).await,
    );
    app.run_task(SendExpiryReminders {}).await;

    for (days_to_expiry, expected_count) in [(5, 1), (80, 2)] {
        owner
            .put(&path, build_certification(&app, days_to_expiry))
            .await
            .expect_success();

        assert_eq!(count_reminders(&app, &owner).await, expected_count);
    }
}

#[tokio::test]
async fn renewal_added_as_a_second_entry_stops_the_reminders() {
    let app = spawn_app().await;
    let owner = app.create_member().await;
    create_certification(&app, &owner, 20).await;

    create_certification(&app, &owner, 1400).await;

    assert_eq!(count_reminders(&app, &owner).await, 0);
}
