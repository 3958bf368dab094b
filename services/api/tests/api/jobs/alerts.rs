use serde_json::{Value, json};

use super::fixtures::*;
use crate::support::*;

/// Returns the saved search's path.
async fn save_search(member: &ApiClient, filter: Value) -> String {
    let search = member
        .post("/me/saved-searches", filter)
        .await
        .expect_success();
    format!("/me/saved-searches/{}", search.get_str("id"))
}

async fn create_follower(app: &TestApp, employer: &Employer) -> SignedInMember {
    let follower = app.create_member().await;
    let path = format!("/companies/{}/follow", employer.company_id);
    follower.put(path, json!({})).await.expect_success();
    follower
}

async fn list_announcements(app: &TestApp, member: &ApiClient) -> Vec<String> {
    app.run_pending_tasks().await.unwrap();
    list_notification_kinds(member).await
}

#[tokio::test]
async fn follower_is_notified_only_of_the_first_publication() {
    let app = spawn_app().await;
    let employer = create_employer(&app).await;
    let follower = create_follower(&app, &employer).await;
    let job_id = employer.create_job(json!({ "status": "draft" })).await;
    assert!(list_announcements(&app, &follower).await.is_empty());

    for status in ["open", "closed", "open"] {
        employer.set_status(&job_id, status).await;
    }

    assert_eq!(list_announcements(&app, &follower).await, ["job_published"]);
}

#[tokio::test]
async fn saved_search_alerts_only_to_jobs_that_match() {
    let app = spawn_app().await;
    let (employer, member) = (create_employer(&app).await, app.create_member().await);
    save_search(&member, json!({ "q": "driller", "country": "NO" })).await;

    employer
        .create_job(json!({ "title": "Driller", "country": "NO" }))
        .await;
    employer
        .create_job(json!({ "title": "Driller", "country": "AO" }))
        .await;
    employer
        .create_job(json!({ "title": "Welder", "country": "NO" }))
        .await;

    assert_eq!(
        list_announcements(&app, &member).await,
        ["saved_search_matched"]
    );
}

#[tokio::test]
async fn saved_search_matches_the_description() {
    let app = spawn_app().await;
    let (employer, member) = (create_employer(&app).await, app.create_member().await);
    save_search(&member, json!({ "q": "gearbox" })).await;

    employer
        .create_job(json!({ "description": "Gearbox overhauls." }))
        .await;

    assert_eq!(
        list_announcements(&app, &member).await,
        ["saved_search_matched"]
    );
}

#[tokio::test]
async fn saved_search_applies_the_members_own_certifications() {
    let app = spawn_app().await;
    let (employer, member) = (create_employer(&app).await, app.create_member().await);
    add_certification(&member, "NEBOSH IGC", None).await;
    save_search(&member, json!({ "holdsCertifications": true })).await;

    for required_id in ["nebosh-igc", "pmp"] {
        employer
            .create_job(json!({ "requirements": build_requirements(&[&[required_id]]) }))
            .await;
    }

    assert_eq!(
        list_announcements(&app, &member).await,
        ["saved_search_matched"]
    );
}

#[tokio::test]
async fn follower_with_two_matching_searches_is_notified_once() {
    let app = spawn_app().await;
    let employer = create_employer(&app).await;
    let follower = create_follower(&app, &employer).await;
    save_search(&follower, json!({ "q": "turbine" })).await;
    save_search(&follower, json!({ "country": "DE" })).await;

    employer.create_job(json!({})).await;

    assert_eq!(
        list_announcements(&app, &follower).await,
        ["saved_search_matched"]
    );
}

#[tokio::test]
async fn paused_and_deleted_searches_send_no_alert() {
    let app = spawn_app().await;
    let (employer, member) = (create_employer(&app).await, app.create_member().await);
    let paused_path = save_search(&member, json!({ "q": "turbine" })).await;
    member
        .patch(paused_path, json!({ "alertsEnabled": false }))
        .await
        .expect_success();
    member
        .delete(save_search(&member, json!({ "country": "DE" })).await)
        .await
        .expect_success();

    employer.create_job(json!({})).await;

    assert!(list_announcements(&app, &member).await.is_empty());
}

#[tokio::test]
async fn saving_the_same_filter_again_stores_one_search() {
    let app = spawn_app().await;
    let member = app.create_member().await;

    let first_path = save_search(&member, json!({ "q": "driller" })).await;
    let second_path = save_search(&member, json!({ "q": " driller ", "country": null })).await;

    assert_eq!(first_path, second_path);
}

#[tokio::test]
async fn twenty_first_saved_search_is_refused() {
    let app = spawn_app().await;
    let member = app.create_member().await;
    for index in 0..20 {
        save_search(&member, json!({ "q": index.to_string() })).await;
    }

    let response = member
        .post("/me/saved-searches", json!({ "q": "driller" }))
        .await;

    assert!(response.expect_error(409, "conflict").contains("20"));
    assert_eq!(list_ids(&member, "/me/saved-searches").await.len(), 20);
}

#[tokio::test]
async fn member_cannot_change_another_members_search() {
    let app = spawn_app().await;
    let (owner, other_member) = (app.create_member().await, app.create_member().await);
    let path = save_search(&owner, json!({ "q": "driller" })).await;

    other_member
        .patch(&path, json!({ "alertsEnabled": false }))
        .await;
    other_member.delete(&path).await;

    assert_eq!(
        owner.get("/me/saved-searches").await.body["items"][0]["alertsEnabled"],
        true
    );
}
