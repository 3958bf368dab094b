use chrono::TimeDelta;
use serde_json::json;

use super::fixtures::*;
use crate::{companies::fixtures::buy_premium, support::*};

/// Creates six jobs and sponsors every other one for a day. Returns their ids in list order.
async fn create_mixed_jobs(app: &TestApp, employer: &Employer) -> Vec<String> {
    let (mut sponsored_ids, mut other_ids) = (Vec::new(), Vec::new());
    for _ in 0..3 {
        let job_id = employer.create_job(json!({})).await;
        employer.sponsor_job(app, &job_id, 1).await.expect_success();
        sponsored_ids.insert(0, job_id);
        other_ids.insert(0, employer.create_job(json!({})).await);
    }
    [sponsored_ids, other_ids].concat()
}

/// Reads two jobs, runs `change`, and reads the rest.
async fn list_ids_across_change(viewer: &ApiClient, change: impl AsyncFnOnce()) -> Vec<String> {
    let first_page = viewer.get("/jobs?limit=2").await.expect_success();
    change().await;
    let next_path = format!("/jobs?cursor={}", first_page.get_str("nextCursor"));
    let first_ids = first_page
        .collect_field("id")
        .into_iter()
        .map(str::to_owned);
    first_ids.chain(list_ids(viewer, next_path).await).collect()
}

/// Returns the id of a job that is sponsored until the company's plan expires.
async fn create_job_sponsored_until_expiry(employer: &Employer) -> String {
    let job = employer.post_job(json!({})).await.expect_success();
    let path = format!("/jobs/{}/sponsorship", job.get_str("id"));
    let body = json!({ "sponsoredUntil": job["management"]["planExpiresAt"] });
    employer.admin.put(path, body).await.expect_success();
    job.get_str("id").to_owned()
}

#[tokio::test]
async fn free_company_cannot_sponsor_a_job() {
    let app = spawn_app().await;
    let employer = create_employer(&app).await;
    let job_id = employer.create_job(json!({})).await;

    employer
        .sponsor_job(&app, &job_id, 7)
        .await
        .expect_error(403, "premium_required");

    assert!(get_job(&employer.admin, &job_id).await.expect_success()["sponsoredUntil"].is_null());
}

#[tokio::test]
async fn sponsorship_cannot_outlast_the_plan() {
    let app = spawn_app().await;
    let employer = create_premium_employer(&app).await;
    let job_id = employer.create_job(json!({})).await;

    employer
        .sponsor_job(&app, &job_id, 32)
        .await
        .expect_field_error("sponsoredUntil");
}

#[tokio::test]
async fn draft_cannot_be_sponsored() {
    let app = spawn_app().await;
    let employer = create_premium_employer(&app).await;
    let job_id = employer.create_job(json!({ "status": "draft" })).await;

    employer
        .sponsor_job(&app, &job_id, 7)
        .await
        .expect_error(409, "conflict");
}

#[tokio::test]
async fn sponsored_job_is_listed_only_if_it_matches_the_filters() {
    let app = spawn_app().await;
    let employer = create_premium_employer(&app).await;
    let sponsored_id = employer.create_job(json!({ "country": "DE" })).await;
    let other_id = employer.create_job(json!({ "country": "NO" })).await;
    employer
        .sponsor_job(&app, &sponsored_id, 7)
        .await
        .expect_success();

    assert_eq!(
        list_ids(&employer.admin, "/jobs?country=NO").await,
        [other_id]
    );
}

#[tokio::test]
async fn ending_a_sponsorship_returns_the_job_to_date_order() {
    let app = spawn_app().await;
    let employer = create_premium_employer(&app).await;
    let older_id = create_job_sponsored_until_expiry(&employer).await;
    let newer_id = employer.create_job(json!({})).await;

    employer
        .admin
        .delete(format!("/jobs/{older_id}/sponsorship"))
        .await
        .expect_success();

    assert_eq!(
        list_ids(&employer.admin, "/jobs").await,
        [newer_id, older_id]
    );
}

#[tokio::test]
async fn plan_expiry_ends_sponsorship_without_a_task_and_keeps_the_job() {
    let app = spawn_app().await;
    let employer = create_premium_employer(&app).await;
    let older_id = create_job_sponsored_until_expiry(&employer).await;
    let newer_id = employer.create_job(json!({})).await;

    app.advance_clock(TimeDelta::days(32));

    let page = employer.admin.get("/jobs").await.expect_success();
    assert_eq!(page.collect_field("id"), [newer_id, older_id]);
    assert!(page["items"][1]["sponsoredUntil"].is_null());
}

#[tokio::test]
async fn sponsoring_is_refused_after_expiry_until_the_plan_is_renewed() {
    let app = spawn_app().await;
    let employer = create_premium_employer(&app).await;
    let job_id = create_job_sponsored_until_expiry(&employer).await;
    app.advance_clock(TimeDelta::days(32));
    employer
        .sponsor_job(&app, &job_id, 7)
        .await
        .expect_error(403, "premium_required");

    buy_premium(&app, &employer.admin, &employer.company_id, 1).await;

    let job = employer
        .sponsor_job(&app, &job_id, 7)
        .await
        .expect_success();
    assert!(job["sponsoredUntil"].is_string());
}

#[tokio::test]
async fn paging_across_the_sponsored_boundary_skips_and_repeats_nothing() {
    let app = spawn_app().await;
    let employer = create_premium_employer(&app).await;
    let expected_ids = create_mixed_jobs(&app, &employer).await;

    for limit in 1..=4 {
        let jobs = collect_pages(&employer.admin, &format!("/jobs?limit={limit}")).await;
        let ids: Vec<_> = jobs.iter().map(|job| job.get_str("id")).collect();
        assert_eq!(ids, expected_ids, "limit {limit}");
    }
}

#[tokio::test]
async fn sponsorship_that_expires_between_pages_repeats_no_job() {
    let app = spawn_app().await;
    let employer = create_premium_employer(&app).await;
    let expected_ids = create_mixed_jobs(&app, &employer).await;

    let ids = list_ids_across_change(&employer.admin, async || {
        app.advance_clock(TimeDelta::days(2))
    })
    .await;

    assert_eq!(ids, expected_ids);
}

#[tokio::test]
async fn sponsorship_that_starts_between_pages_skips_no_job() {
    let app = spawn_app().await;
    let employer = create_premium_employer(&app).await;
    let expected_ids = create_mixed_jobs(&app, &employer).await;

    let ids = list_ids_across_change(&employer.admin, async || {
        employer
            .sponsor_job(&app, &expected_ids[3], 1)
            .await
            .expect_success();
    })
    .await;

    assert_eq!(ids, expected_ids);
}
