use chrono::TimeDelta;
use serde_json::{Value, json};

use super::fixtures::*;
use crate::support::*;

async fn duplicate_job(employer: &Employer, job_id: &str) -> Value {
    let path = format!("/jobs/{job_id}/duplicate");
    employer.admin.post(path, json!({})).await.expect_success()
}

#[tokio::test]
async fn job_is_listed_only_while_it_is_open() {
    let app = spawn_app().await;
    let employer = create_employer(&app).await;
    let job_id = employer.create_job(json!({ "status": "draft" })).await;
    let company_path = format!("/companies/{}/jobs", employer.company_id);

    for (status, expected_count) in [("draft", 0), ("open", 1), ("closed", 0), ("open", 1)] {
        employer.set_status(&job_id, status).await;

        for path in ["/jobs", &company_path] {
            assert_eq!(
                list_ids(&employer.admin, path).await.len(),
                expected_count,
                "{status}"
            );
        }
    }
}

#[tokio::test]
async fn draft_without_a_description_cannot_be_published() {
    let app = spawn_app().await;
    let employer = create_employer(&app).await;
    let job_id = employer
        .create_job(json!({ "status": "draft", "description": "" }))
        .await;

    let response = employer
        .update_job(&job_id, json!({ "status": "open" }))
        .await;

    response.expect_field_error("description");
}

#[tokio::test]
async fn published_job_cannot_become_a_draft() {
    let app = spawn_app().await;
    let employer = create_employer(&app).await;
    let job_id = employer.create_job(json!({})).await;

    let response = employer
        .update_job(&job_id, json!({ "status": "draft" }))
        .await;

    response.expect_error(409, "conflict");
}

#[tokio::test]
async fn reopening_keeps_the_position_in_the_list() {
    let app = spawn_app().await;
    let employer = create_employer(&app).await;
    let older_id = employer.create_job(json!({})).await;
    let newer_id = employer.create_job(json!({})).await;

    employer.set_status(&older_id, "closed").await;
    employer.set_status(&older_id, "open").await;

    assert_eq!(
        list_ids(&employer.admin, "/jobs").await,
        [newer_id, older_id]
    );
}

#[tokio::test]
async fn job_closes_on_the_day_after_its_closing_date() {
    let app = spawn_app().await;
    let employer = create_employer(&app).await;
    let job_id = employer
        .create_job(json!({ "closingDate": format_date_in(&app, 0) }))
        .await;
    assert_eq!(list_ids(&employer.admin, "/jobs").await, [job_id.as_str()]);

    app.advance_clock(TimeDelta::days(1));

    assert!(list_ids(&employer.admin, "/jobs").await.is_empty());
    assert_eq!(
        get_job(&employer.admin, &job_id).await.body["status"],
        "closed"
    );
}

#[tokio::test]
async fn job_past_its_closing_date_cannot_reopen_with_that_date() {
    let app = spawn_app().await;
    let employer = create_employer(&app).await;
    let job_id = employer
        .create_job(json!({ "closingDate": format_date_in(&app, 1) }))
        .await;
    app.advance_clock(TimeDelta::days(2));

    let response = employer
        .update_job(&job_id, json!({ "status": "open" }))
        .await;

    response.expect_field_error("closingDate");
}

#[tokio::test]
async fn duplicate_is_a_draft_with_the_same_content() {
    let app = spawn_app().await;
    let employer = create_employer(&app).await;
    let overrides =
        json!({ "location": "Rostock", "requirements": build_requirements(&[&["pmp"]]) });
    let job = employer.post_job(overrides).await.expect_success();

    let draft = duplicate_job(&employer, job.get_str("id")).await;

    assert_eq!(draft["status"], "draft");
    for field_name in ["title", "description", "location", "certificationMatch"] {
        assert_eq!(draft[field_name], job[field_name]);
    }
}

#[tokio::test]
async fn duplicate_drops_only_the_dates_that_have_passed() {
    let app = spawn_app().await;
    let employer = create_employer(&app).await;
    let start_date = format_date_in(&app, 30);
    let dates = json!({ "startDate": start_date, "closingDate": format_date_in(&app, 1) });
    let job_id = employer.create_job(dates).await;
    app.advance_clock(TimeDelta::days(2));

    let draft = duplicate_job(&employer, &job_id).await;

    assert_eq!(draft["startDate"], start_date);
    assert!(draft["closingDate"].is_null());
}

#[tokio::test]
async fn only_a_draft_can_be_deleted() {
    let app = spawn_app().await;
    let employer = create_employer(&app).await;

    for (status, expected_status) in [("draft", 204), ("open", 409)] {
        let job_id = employer.create_job(json!({ "status": status })).await;
        let response = employer.admin.delete(format!("/jobs/{job_id}")).await;
        assert_eq!(response.status, expected_status);
    }
    assert_eq!(app.count_rows("jobs").await, 1);
}

#[tokio::test]
async fn managed_jobs_are_listed_and_counted_by_status() {
    let app = spawn_app().await;
    let employer = create_employer(&app).await;
    employer.create_job(json!({})).await;
    employer.create_job(json!({})).await;
    let expired_id = employer
        .create_job(json!({ "closingDate": format_date_in(&app, 1) }))
        .await;
    app.advance_clock(TimeDelta::days(2));

    let path = format!(
        "/companies/{}/managed-jobs?status=closed",
        employer.company_id
    );
    let page = employer.admin.get(path).await.expect_success();

    assert_eq!(page.collect_field("id"), [expired_id]);
    assert_eq!(
        page["counts"],
        json!({ "draft": 0, "open": 2, "closed": 1 })
    );
}
