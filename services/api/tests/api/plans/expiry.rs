use chrono::{DateTime, TimeDelta, Utc};
use crewgrid_api::features::plans::SendPlanExpiryReminders;
use serde_json::{Value, json};

use crate::{applications::fixtures::Hiring, companies::fixtures::*, support::*};

async fn set_branding(hiring: &Hiring) -> Value {
    let banner_url = upload_image(&hiring.admin, "company_image").await;
    let branding = json!({ "bannerUrl": banner_url, "brandColor": "#0E7490" });
    update_company(&hiring.admin, &hiring.company_id, branding.clone())
        .await
        .expect_success();
    branding
}

async fn get_branding(hiring: &Hiring) -> Value {
    let company = get_company(&hiring.admin, &hiring.company_id).await;
    json!({ "bannerUrl": company["bannerUrl"], "brandColor": company["brandColor"] })
}

async fn get_plan_expiry(hiring: &Hiring) -> DateTime<Utc> {
    let company = get_company(&hiring.admin, &hiring.company_id).await;
    company.get_str("planExpiresAt").parse().unwrap()
}

async fn advance_to_days_before_expiry(hiring: &Hiring, day_count: i64) {
    let remaining_time = get_plan_expiry(hiring).await - hiring.app.state.clock.now();
    hiring
        .app
        .advance_clock(remaining_time - TimeDelta::days(day_count));
}

async fn advance_to_expiry(hiring: &Hiring) {
    advance_to_days_before_expiry(hiring, 0).await;
}

#[tokio::test]
async fn branding_ends_at_the_expiry_without_a_task() {
    let hiring = Hiring::create_premium().await;
    set_branding(&hiring).await;

    advance_to_expiry(&hiring).await;

    assert_eq!(
        get_branding(&hiring).await,
        json!({ "bannerUrl": null, "brandColor": null })
    );
}

#[tokio::test]
async fn sponsorship_ends_at_the_expiry_and_the_job_remains() {
    let hiring = Hiring::create_premium().await;
    let sponsorship = json!({ "sponsoredUntil": get_plan_expiry(&hiring).await });
    let path = format!("/jobs/{}/sponsorship", hiring.job_id);
    hiring.admin.put(path, sponsorship).await.expect_success();

    advance_to_expiry(&hiring).await;

    let page = hiring.admin.get("/jobs").await.expect_success();
    assert_eq!(page.collect_field("id"), [&hiring.job_id]);
    assert_eq!(page["items"][0]["sponsoredUntil"], Value::Null);
}

#[tokio::test]
async fn applicant_review_ends_at_the_expiry() {
    let hiring = Hiring::create_premium().await;

    advance_to_expiry(&hiring).await;

    let response = hiring.admin.get(hiring.build_path("")).await;
    response.expect_error(403, "premium_required");
}

#[tokio::test]
async fn renewal_restores_the_branding() {
    let hiring = Hiring::create_premium().await;
    let branding = set_branding(&hiring).await;
    advance_to_expiry(&hiring).await;

    buy_premium(&hiring.app, &hiring.admin, &hiring.company_id, 1).await;

    assert_eq!(get_branding(&hiring).await, branding);
}

#[tokio::test]
async fn saving_the_page_as_read_after_the_expiry_keeps_the_stored_branding() {
    let hiring = Hiring::create_premium().await;
    let branding = set_branding(&hiring).await;
    advance_to_expiry(&hiring).await;

    let company = get_company(&hiring.admin, &hiring.company_id).await;
    update_company(&hiring.admin, &hiring.company_id, company)
        .await
        .expect_success();

    buy_premium(&hiring.app, &hiring.admin, &hiring.company_id, 1).await;
    assert_eq!(get_branding(&hiring).await, branding);
}

#[tokio::test]
async fn expiry_date_is_returned_only_to_admins() {
    let hiring = Hiring::create_premium().await;

    let company = get_company(&hiring.app.create_member().await.client, &hiring.company_id).await;

    assert_eq!(company["planExpiresAt"], Value::Null);
}

#[tokio::test]
async fn admins_are_reminded_once_14_days_and_once_3_days_before_the_expiry() {
    let hiring = Hiring::create_premium().await;

    for (remaining_days, expected_count) in [(15, 0), (14, 1), (4, 1), (3, 2), (1, 2)] {
        advance_to_days_before_expiry(&hiring, remaining_days).await;
        hiring.app.run_task(SendPlanExpiryReminders {}).await;

        let kinds = list_notification_kinds(&hiring.admin).await;
        let reminder_count = kinds.iter().filter(|kind| *kind == "plan_expiring").count();
        assert_eq!(
            reminder_count, expected_count,
            "with {remaining_days} days left"
        );
    }
}
