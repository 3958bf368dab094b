use anyhow::Result;
use chrono::TimeDelta;
use crewgrid_dev::{
    api_client::{ApiClient, JsonExt},
    files::render_png,
};
use serde::Deserialize;
use serde_json::{Value, json};

use super::Demo;

const COMPANIES: &str = include_str!("../../data/companies.toml");
const IMAGES: &str = include_str!("../../data/company_images.svg");

#[derive(Deserialize)]
struct DemoCompanies {
    companies: Vec<DemoCompany>,
}

#[derive(Deserialize)]
struct DemoCompany {
    founder: String,
    #[serde(default)]
    admins: Vec<String>,
    color: String,
    logo: String,
    banner: Option<String>,
    verification: Verification,
    order: Option<DemoOrder>,
    /// The fields of `POST /companies`.
    #[serde(flatten)]
    content: Value,
}

#[derive(Deserialize, PartialEq)]
#[serde(rename_all = "snake_case")]
enum Verification {
    Pending,
    Approved,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct DemoOrder {
    term_months: i32,
    is_paid: bool,
}

pub async fn seed_companies(demo: &mut Demo) -> Result<()> {
    let data: DemoCompanies = toml::from_str(COMPANIES)?;
    for (index, company) in (1..).zip(data.companies) {
        demo.set_clock_back(TimeDelta::days(75));
        let company_id = create_company(demo, &company).await;
        if let Some(order) = &company.order {
            place_order(demo, &company, &company_id, order).await;
        }
        request_verification(demo, &company, &company_id, index).await;

        if let Some(banner_id) = &company.banner {
            let founder = demo.get_member(&company.founder);
            let banner_url = upload_image(founder, render_banner(banner_id)).await;
            let branding = json!({ "bannerUrl": banner_url, "brandColor": company.color });
            founder
                .patch(format!("/companies/{company_id}"), branding)
                .await
                .expect_success();
        }
        demo.record_ids
            .insert(company.content.get_str("name").to_owned(), company_id);
    }
    demo.set_clock_back(TimeDelta::days(75));
    Ok(())
}

/// Runs after the network step, because an admin must be a connection of the founder.
pub async fn seed_admins(demo: &Demo) -> Result<()> {
    let data: DemoCompanies = toml::from_str(COMPANIES)?;
    for company in data.companies {
        let company_id = &demo.record_ids[company.content.get_str("name")];
        let founder = demo.get_member(&company.founder);
        for handle in &company.admins {
            let path = format!(
                "/companies/{company_id}/admins/{}",
                demo.get_member(handle).id
            );
            founder.put(path, json!({})).await.expect_success();
        }
    }
    Ok(())
}

async fn create_company(demo: &Demo, company: &DemoCompany) -> String {
    let founder = demo.get_member(&company.founder);
    let mut content = company.content.clone();
    content["logoUrl"] = upload_image(founder, render_logo(company)).await;
    let created = founder.post("/companies", content).await.expect_success();
    created.get_str("id").to_owned()
}

async fn place_order(demo: &Demo, company: &DemoCompany, company_id: &str, order: &DemoOrder) {
    demo.set_clock_back(TimeDelta::days(if order.is_paid { 74 } else { 2 }));
    let body = json!({
        "termMonths": order.term_months,
        "billingName": company.content["name"],
        "billingEmail": format!("accounts@{}", company.content.get_str("website")),
        "billingAddress": "Accounts Payable\n14 Harbour Road",
    });
    let founder = demo.get_member(&company.founder);
    let placed = founder
        .post(format!("/companies/{company_id}/plan-orders"), body)
        .await
        .expect_success();
    if order.is_paid {
        let path = format!("/moderation/plan-orders/{}/confirm", placed.get_str("id"));
        demo.get_member("moderator")
            .post(path, json!({}))
            .await
            .expect_success();
    }
}

async fn request_verification(demo: &Demo, company: &DemoCompany, company_id: &str, index: i64) {
    let is_approved = company.verification == Verification::Approved;
    demo.set_clock_back(if is_approved {
        TimeDelta::days(73)
    } else {
        TimeDelta::hours(index)
    });
    let evidence = json!({
        "website": company.content["website"],
        "registrationNumber": (40_000_000 + 1_273_519 * index).to_string(),
    });
    let path = format!("/companies/{company_id}/verification-requests");
    let request = demo
        .get_member(&company.founder)
        .post(path, evidence)
        .await
        .expect_success();
    if is_approved {
        let path = format!(
            "/moderation/verification-requests/{}/approve",
            request.get_str("id")
        );
        demo.get_member("moderator")
            .post(path, json!({}))
            .await
            .expect_success();
    }
}

/// Returns the upload's URL.
async fn upload_image(owner: &ApiClient, png: Vec<u8>) -> Value {
    owner
        .upload_file("company_image", "image.png", png)
        .await
        .expect_success()["url"]
        .take()
}

fn render_logo(DemoCompany { logo, color, .. }: &DemoCompany) -> Vec<u8> {
    render_png(&format!(
        r##"<svg xmlns="http://www.w3.org/2000/svg" width="216" height="216" viewBox="0 0 48 48">
            {IMAGES}
            <rect width="48" height="48" fill="{color}"/>
            <use href="#{logo}" fill="none" stroke="#FFFFFF" stroke-width="2.4"
                stroke-linecap="round" stroke-linejoin="round"/>
        </svg>"##
    ))
}

fn render_banner(banner_id: &str) -> Vec<u8> {
    render_png(&format!(
        r##"<svg xmlns="http://www.w3.org/2000/svg" width="1080" height="360" viewBox="0 0 1200 400">
            {IMAGES}
            <use href="#{banner_id}"/>
        </svg>"##
    ))
}
