use serde_json::json;

use super::fixtures::*;
use crate::support::*;

#[tokio::test]
async fn saved_jobs_are_listed_most_recently_saved_first() {
    let app = spawn_app().await;
    let (employer, member) = (create_employer(&app).await, app.create_member().await);
    let older_id = employer.create_job(json!({})).await;
    let newer_id = employer.create_job(json!({})).await;

    save_job(&member, &newer_id).await.expect_success();
    save_job(&member, &older_id).await.expect_success();

    let jobs = collect_pages(&member, "/me/saved-jobs?limit=1").await;
    assert_eq!(
        Vec::from_iter(jobs.iter().map(|job| job.get_str("id"))),
        [older_id, newer_id]
    );
}

#[tokio::test]
async fn saved_is_the_callers_own_state() {
    let app = spawn_app().await;
    let (employer, member) = (create_employer(&app).await, app.create_member().await);
    let job_id = employer.create_job(json!({})).await;

    save_job(&member, &job_id).await.expect_success();

    assert_eq!(get_job(&member, &job_id).await.body["saved"], true);
    assert_eq!(get_job(&employer.admin, &job_id).await.body["saved"], false);
}

#[tokio::test]
async fn concurrent_saves_store_one_row() {
    let app = spawn_app().await;
    let (employer, member) = (create_employer(&app).await, app.create_member().await);
    let job_id = employer.create_job(json!({})).await;

    let responses = send_concurrently(async || save_job(&member, &job_id).await).await;

    assert!(responses.iter().all(|response| response.status == 204));
    assert_eq!(app.count_rows("saved_jobs").await, 1);
}

#[tokio::test]
async fn unsaved_job_leaves_the_list() {
    let app = spawn_app().await;
    let (employer, member) = (create_employer(&app).await, app.create_member().await);
    let job_id = employer.create_job(json!({})).await;
    save_job(&member, &job_id).await.expect_success();

    member
        .delete(format!("/jobs/{job_id}/save"))
        .await
        .expect_success();

    assert!(list_ids(&member, "/me/saved-jobs").await.is_empty());
}

#[tokio::test]
async fn saved_job_stays_readable_after_it_closes() {
    let app = spawn_app().await;
    let (employer, member) = (create_employer(&app).await, app.create_member().await);
    let job_id = employer.create_job(json!({})).await;
    save_job(&member, &job_id).await.expect_success();

    employer.set_status(&job_id, "closed").await;

    assert_eq!(
        member
            .get("/me/saved-jobs")
            .await
            .body
            .collect_field("status"),
        ["closed"]
    );
    assert_eq!(get_job(&member, &job_id).await.status, 200);
}

#[tokio::test]
async fn draft_cannot_be_saved_by_a_member() {
    let app = spawn_app().await;
    let job_id = create_employer(&app)
        .await
        .create_job(json!({ "status": "draft" }))
        .await;

    save_job(&*app.create_member().await, &job_id)
        .await
        .expect_error(404, "not_found");
}
