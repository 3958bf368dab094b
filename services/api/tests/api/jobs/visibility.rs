use crewgrid_api::features::jobs::set_job_hidden;
use reqwest::Method;
use serde_json::{Value, json};

use super::fixtures::*;
use crate::{
    applications::fixtures::build_application_body, companies::fixtures::hide_company, support::*,
};

async fn apply_to_job(applicant: &ApiClient, job_id: &str) -> Value {
    let body = build_application_body(applicant).await;
    applicant
        .post(format!("/jobs/{job_id}/applications"), body)
        .await
        .expect_success()
}

#[tokio::test]
async fn draft_is_visible_only_to_the_companys_admins() {
    let app = spawn_app().await;
    let employer = create_employer(&app).await;
    let job_id = employer.create_job(json!({ "status": "draft" })).await;

    assert_eq!(get_job(&employer.admin, &job_id).await.status, 200);
    assert_eq!(
        get_job(&*app.create_member().await, &job_id).await.status,
        404
    );
    assert_eq!(
        get_job(&*app.create_moderator().await, &job_id)
            .await
            .status,
        404
    );
}

#[tokio::test]
async fn hidden_job_is_visible_only_to_its_admins_and_moderators() {
    let app = spawn_app().await;
    let (employer, member) = (create_employer(&app).await, app.create_member().await);
    let job_id = employer.create_job(json!({})).await;

    let mut connection = app.state.pool.acquire().await.unwrap();
    set_job_hidden(&mut connection, job_id.parse().unwrap(), true)
        .await
        .unwrap();

    assert_eq!(get_job(&employer.admin, &job_id).await.body["hidden"], true);
    assert_eq!(
        get_job(&*app.create_moderator().await, &job_id).await.body["hidden"],
        true
    );
    assert_eq!(get_job(&member, &job_id).await.status, 404);
}

#[tokio::test]
async fn hiding_a_company_removes_its_jobs_from_every_list() {
    let app = spawn_app().await;
    let (employer, member) = (create_employer(&app).await, app.create_member().await);
    save_job(&member, &employer.create_job(json!({})).await)
        .await
        .expect_success();

    hide_company(&app, &employer.company_id).await;

    for path in ["/jobs", "/jobs?q=turbine", "/me/saved-jobs"] {
        assert!(list_ids(&member, path).await.is_empty(), "{path}");
    }
}

#[tokio::test]
async fn link_to_a_closed_job_says_that_it_has_closed() {
    let app = spawn_app().await;
    let employer = create_employer(&app).await;
    let job_id = employer.create_job(json!({})).await;
    employer.set_status(&job_id, "closed").await;

    let response = get_job(&*app.create_member().await, &job_id).await;

    assert_eq!(
        response.expect_error(404, "not_found"),
        "This job has closed."
    );
}

#[tokio::test]
async fn applicant_can_open_a_closed_job_and_sees_their_application() {
    let app = spawn_app().await;
    let (employer, applicant) = (create_employer(&app).await, app.create_member().await);
    let job_id = employer.create_job(json!({})).await;
    let application = apply_to_job(&applicant, &job_id).await;
    employer.set_status(&job_id, "closed").await;

    let job = get_job(&applicant, &job_id).await.expect_success();

    let expected = json!({ "id": application["id"], "status": "submitted", "withdrawnAt": null });
    assert_eq!(job["application"], expected);
}

#[tokio::test]
async fn only_admins_see_the_applicant_counts() {
    let app = spawn_app().await;
    let (employer, applicant) = (create_employer(&app).await, app.create_member().await);
    let job_id = employer.create_job(json!({})).await;
    apply_to_job(&applicant, &job_id).await;

    assert_eq!(
        get_job(&employer.admin, &job_id).await.body["management"]["applicantCount"],
        1
    );
    assert!(get_job(&applicant, &job_id).await.expect_success()["management"].is_null());
}

#[tokio::test]
async fn only_the_companys_admins_can_manage_its_jobs() {
    let app = spawn_app().await;
    let employer = create_premium_employer(&app).await;
    let job_path = format!("/jobs/{}", employer.create_job(json!({})).await);
    let company_path = format!("/companies/{}", employer.company_id);
    let body = build_job_body(json!({ "sponsoredUntil": app.state.clock.now() }));
    let callers = [
        (app.client.clone(), 401),
        (app.create_member().await.client, 403),
        (app.create_moderator().await.client, 403),
        (create_premium_employer(&app).await.admin.client, 403),
    ];

    for (method, path) in [
        (Method::POST, format!("{company_path}/jobs")),
        (
            Method::GET,
            format!("{company_path}/managed-jobs?status=draft"),
        ),
        (Method::PATCH, job_path.clone()),
        (Method::DELETE, job_path.clone()),
        (Method::POST, format!("{job_path}/duplicate")),
        (Method::PUT, format!("{job_path}/sponsorship")),
        (Method::DELETE, format!("{job_path}/sponsorship")),
    ] {
        for (caller, expected_status) in &callers {
            let response =
                send_request(caller.build_request(method.clone(), &path).json(&body)).await;
            assert_eq!(response.status, *expected_status, "{method} {path}");
        }
    }
}
