use chrono::{TimeDelta, Utc};
use serde_json::{Value, json};

use super::fixtures::*;
use crate::support::*;

const START_DAY: i64 = 90;
const VALID: Option<i64> = Some(400);

/// A certification's name, and the number of days until it expires.
type Certification = (&'static str, Option<i64>);

async fn match_requirement(accepted_ids: &[&str], certifications: &[Certification]) -> Value {
    match_requirement_on(Some(START_DAY), accepted_ids, certifications).await
}

/// Returns the match of a job's only requirement for a member who has `certifications`. Asserts
/// that `heldCount` and the `holdsCertifications` filter agree with its status.
async fn match_requirement_on(
    start_day: Option<i64>,
    accepted_ids: &[&str],
    certifications: &[Certification],
) -> Value {
    let app = spawn_app().await;
    let format_day = |day: Option<i64>| day.map(|day_count| format_date_in(&app, day_count));
    let member = app.create_member().await;
    for (name, expiry_day) in certifications {
        add_certification(&member, name, format_day(*expiry_day)).await;
    }
    let overrides = json!({
        "startDate": format_day(start_day),
        "requirements": build_requirements(&[accepted_ids]),
    });
    let job_id = create_employer(&app).await.create_job(overrides).await;

    let job_match = get_job(&member, &job_id).await.body["certificationMatch"].take();
    let requirement = &job_match["requirements"][0];
    let expected_count = usize::from(matches!(
        requirement.get_str("status"),
        "valid" | "equivalent"
    ));
    assert_eq!(job_match["heldCount"], expected_count);
    assert_eq!(
        list_ids(&member, "/jobs?holdsCertifications=true")
            .await
            .len(),
        expected_count
    );
    requirement.clone()
}

/// The four modules of GWO Basic Safety Training, of which `first_aid` is one.
fn list_gwo_modules(first_aid: Certification) -> Vec<Certification> {
    vec![
        first_aid,
        ("GWO MH", VALID),
        ("GWO FAW", VALID),
        ("GWO WAH", VALID),
    ]
}

#[tokio::test]
async fn status_depends_on_the_expiry_date_and_the_start_date() {
    for (expiry_day, expected_status) in [
        (Some(START_DAY), "valid"),
        (Some(START_DAY - 1), "expires_before_start"),
        (Some(0), "expires_before_start"),
        (Some(-1), "expired"),
        (None, "expiry_unknown"),
    ] {
        let requirement = match_requirement(&["opito-bosiet"], &[("BOSIET", expiry_day)]).await;
        assert_eq!(requirement["status"], expected_status, "{expiry_day:?}");
    }
}

#[tokio::test]
async fn job_without_a_start_date_is_evaluated_today() {
    let requirement = match_requirement_on(None, &["opito-bosiet"], &[("BOSIET", Some(0))]).await;
    assert_eq!(requirement["status"], "valid");
}

#[tokio::test]
async fn job_with_a_past_start_date_is_evaluated_today() {
    let certifications = [("BOSIET", Some(-1))];
    let requirement = match_requirement_on(Some(-30), &["opito-bosiet"], &certifications).await;
    assert_eq!(requirement["status"], "expired");
}

#[tokio::test]
async fn certification_that_never_expires_needs_no_expiry_date() {
    let requirement = match_requirement(&["nebosh-igc"], &[("NEBOSH IGC", None)]).await;
    assert_eq!(requirement["status"], "valid");
}

#[tokio::test]
async fn foet_covers_bosiet_and_is_named() {
    let requirement = match_requirement(&["opito-bosiet"], &[("FOET", VALID)]).await;
    assert_eq!(requirement["status"], "equivalent");
    assert_eq!(requirement["coveredBy"], json!(["FOET"]));
}

#[tokio::test]
async fn related_certification_does_not_cover_a_requirement() {
    for (required_id, name) in [
        ("gwo-bst", "BOSIET"),
        ("mca-eng1", "OEUK medical"),
        ("opito-foet", "BOSIET"),
    ] {
        let requirement = match_requirement(&[required_id], &[(name, VALID)]).await;
        assert_eq!(requirement["status"], "missing", "{name} for {required_id}");
    }
}

#[tokio::test]
async fn valid_equivalent_is_preferred_to_an_expired_certification() {
    let certifications = [("BOSIET", Some(-100)), ("FOET", VALID)];
    let requirement = match_requirement(&["opito-bosiet"], &certifications).await;
    assert_eq!(requirement["status"], "equivalent");
}

#[tokio::test]
async fn any_accepted_certification_meets_a_requirement() {
    let accepted_ids = ["iwcf-4", "wellsharp-supervisor"];
    let requirement = match_requirement(&accepted_ids, &[("IADC supervisor", VALID)]).await;
    assert_eq!(requirement["status"], "valid");
}

#[tokio::test]
async fn bundle_covers_each_of_its_modules() {
    let requirement = match_requirement(&["gwo-wah"], &[("GWO BST", VALID)]).await;
    assert_eq!(requirement["status"], "equivalent");
}

#[tokio::test]
async fn all_modules_cover_a_bundle_until_the_first_one_expires() {
    let certifications = list_gwo_modules(("GWO Enhanced First Aid", Some(200)));
    let requirement = match_requirement(&["gwo-bst"], &certifications).await;
    assert_eq!(requirement["status"], "equivalent");
    assert_eq!(
        requirement["expiresOn"],
        json!((Utc::now() + TimeDelta::days(200)).date_naive())
    );
}

#[tokio::test]
async fn bundle_has_the_status_of_its_worst_module() {
    let requirement =
        match_requirement(&["gwo-bst"], &list_gwo_modules(("GWO FA", Some(-1)))).await;
    assert_eq!(requirement["status"], "expired");
}

#[tokio::test]
async fn second_copy_of_a_module_does_not_replace_a_missing_one() {
    let certifications = list_gwo_modules(("GWO Manual Handling", Some(200)));
    let requirement = match_requirement(&["gwo-bst"], &certifications).await;
    assert_eq!(requirement["status"], "missing");
}

#[tokio::test]
async fn smaller_bundle_and_a_module_cover_the_larger_bundle() {
    let certifications = [("GWO BST", VALID), ("GWO Sea Survival", VALID)];
    let requirement = match_requirement(&["gwo-bst-offshore"], &certifications).await;
    assert_eq!(requirement["status"], "equivalent");
    assert_eq!(
        requirement["coveredBy"],
        json!(["GWO Basic Safety Training", "GWO Sea Survival"])
    );
}

#[tokio::test]
async fn holds_certifications_lists_the_jobs_without_an_unmet_requirement() {
    let app = spawn_app().await;
    let (employer, member) = (create_employer(&app).await, app.create_member().await);
    add_certification(&member, "NEBOSH IGC", None).await;
    let partly_held = build_requirements(&[&["nebosh-igc"], &["pmp"]]);
    employer
        .create_job(json!({ "requirements": partly_held }))
        .await;
    let job_id = employer.create_job(json!({ "requirements": [] })).await;

    assert_eq!(
        list_ids(&member, "/jobs?holdsCertifications=true").await,
        [job_id]
    );
}
