use serde_json::json;
use uuid::Uuid;

use super::fixtures::*;
use crate::support::*;

#[tokio::test]
async fn create_job_returns_every_term() {
    let app = spawn_app().await;
    let terms = json!({
        "workSite": "offshore",
        "location": "Rostock",
        "rotation": { "daysOn": 14, "daysOff": 21 },
        "pay": { "minAmount": 38.5, "maxAmount": 44.25, "currency": "EUR", "period": "hour" },
        "startDate": format_date_in(&app, 90),
        "closingDate": format_date_in(&app, 30),
        "experienceLevel": "mid",
        "visaSponsorship": true,
    });

    let job = create_employer(&app)
        .await
        .post_job(terms.clone())
        .await
        .expect_success();

    for (field_name, expected) in build_job_body(terms).as_object().unwrap() {
        assert_eq!(&job[field_name], expected, "{field_name}");
    }
}

#[tokio::test]
async fn create_job_names_the_invalid_field_and_stores_nothing() {
    let app = spawn_app().await;
    let employer = create_employer(&app).await;
    let pay = json!({ "minAmount": 400, "maxAmount": 500, "currency": "EUR", "period": "day" });
    let build_pay = |overrides| json!({ "pay": merge_json(pay.clone(), overrides) });

    for (overrides, field_name) in [
        (json!({ "title": " " }), "title"),
        (json!({ "title": "x".repeat(151) }), "title"),
        (json!({ "description": "" }), "description"),
        (json!({ "description": "x".repeat(10_001) }), "description"),
        (json!({ "country": "ZZ" }), "country"),
        (json!({ "startDate": "2030-02-30" }), "startDate"),
        (
            json!({ "closingDate": format_date_in(&app, -1) }),
            "closingDate",
        ),
        (
            json!({ "rotation": { "daysOn": 0, "daysOff": 14 } }),
            "rotation.daysOn",
        ),
        (build_pay(json!({ "minAmount": -1 })), "pay.minAmount"),
        (build_pay(json!({ "maxAmount": 399 })), "pay.maxAmount"),
        (build_pay(json!({ "currency": "€" })), "pay.currency"),
        (
            json!({ "requirements": build_requirements(&[&[]]) }),
            "requirements",
        ),
        (
            json!({ "requirements": build_requirements(&[&["unknown"]]) }),
            "requirements",
        ),
        (
            json!({ "requirements": build_requirements(&[&["pmp"], &["pmp"]]) }),
            "requirements",
        ),
    ] {
        employer
            .post_job(overrides)
            .await
            .expect_field_error(field_name);
    }
    assert_eq!(app.count_rows("jobs").await, 0);
}

#[tokio::test]
async fn concurrent_repeats_of_an_idempotency_key_store_one_job() {
    let app = spawn_app().await;
    let Employer { admin, company_id } = create_employer(&app).await;
    let (path, key) = (format!("/companies/{company_id}/jobs"), Uuid::new_v4());

    let responses = send_concurrently(async || {
        admin
            .post_with_key(&path, key, build_job_body(json!({})))
            .await
    })
    .await;

    assert!(responses.iter().all(|response| response.status == 201));
    assert_eq!(app.count_rows("jobs").await, 1);
}

#[tokio::test]
async fn update_job_keeps_absent_fields() {
    let app = spawn_app().await;
    let employer = create_employer(&app).await;
    let requirements = build_requirements(&[&["iwcf-4", "wellsharp-supervisor"], &["opito-h2s"]]);
    let overrides = json!({ "location": "Rostock", "requirements": requirements });
    let job = employer.post_job(overrides).await.expect_success();

    let changes = json!({ "title": "Driller" });
    let updated_job = employer
        .update_job(job.get_str("id"), changes.clone())
        .await;

    assert_eq!(updated_job.body, merge_json(job, changes));
}

#[tokio::test]
async fn update_job_clears_a_term_that_is_null() {
    let app = spawn_app().await;
    let employer = create_employer(&app).await;
    let job_id = employer
        .create_job(json!({ "rotation": { "daysOn": 14, "daysOff": 14 } }))
        .await;

    let job = employer
        .update_job(&job_id, json!({ "rotation": null }))
        .await
        .expect_success();

    assert!(job["rotation"].is_null());
}

#[tokio::test]
async fn update_job_has_the_limits_of_create_job() {
    let app = spawn_app().await;
    let employer = create_employer(&app).await;
    let job_id = employer.create_job(json!({})).await;

    let response = employer
        .update_job(&job_id, json!({ "title": "x".repeat(151) }))
        .await;

    assert_eq!(
        response.expect_field_error("title"),
        "Use at most 150 characters."
    );
}
