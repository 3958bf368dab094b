use serde_json::json;

use super::fixtures::*;
use crate::support::*;

#[tokio::test]
async fn search_matches_a_prefix_without_case_or_accents() {
    let app = spawn_app().await;
    let member = app.create_member().await;
    create_company_with(&member, json!({ "name": "Énergie Côtière" })).await;
    create_company_with(&member, json!({ "name": "Brent Marine" })).await;

    let page = member
        .get("/companies?q=energie%20cot")
        .await
        .expect_success();

    assert_eq!(page.collect_field("name"), ["Énergie Côtière"]);
}

#[tokio::test]
async fn search_ranks_a_match_in_the_name_above_one_in_the_about_text() {
    let app = spawn_app().await;
    let member = app.create_member().await;
    create_company_with(
        &member,
        json!({ "name": "Abyssal", "about": "Marine surveys" }),
    )
    .await;
    create_company_with(&member, json!({ "name": "Brent Marine" })).await;

    let page = member.get("/companies?q=marine").await.expect_success();

    assert_eq!(page.collect_field("name"), ["Brent Marine", "Abyssal"]);
}

#[tokio::test]
async fn lists_leave_out_a_hidden_company() {
    let app = spawn_app().await;
    let member = app.create_member().await;
    hide_company(
        &app,
        &create_company(&app.create_member().await.client).await,
    )
    .await;

    for path in ["/companies", "/companies?q=nordhav"] {
        assert_eq!(member.get(path).await.expect_success()["items"], json!([]));
    }
}

#[tokio::test]
async fn paging_over_companies_with_equal_names_returns_each_once() {
    let app = spawn_app().await;
    let admin = app.create_member().await;
    let mut expected_ids = Vec::new();
    for _ in 0..5 {
        expected_ids.push(create_company(&admin).await);
    }
    expected_ids.sort();

    for path in [
        "/companies?limit=2",
        "/companies?q=wind&limit=2",
        "/me/companies?limit=2",
    ] {
        let companies = collect_pages(&admin, path).await;
        let ids: Vec<_> = companies
            .iter()
            .map(|company| company.get_str("id"))
            .collect();
        assert_eq!(ids, expected_ids, "{path}");
    }
}

#[tokio::test]
async fn category_and_country_filters_apply_with_and_without_text() {
    let app = spawn_app().await;
    let member = app.create_member().await;
    for (name, category, country) in [
        ("Grid A", Some("upstream"), "NO"),
        ("Grid B", Some("upstream"), "GB"),
        ("Grid C", None, "NO"),
    ] {
        create_company_with(
            &member,
            json!({ "name": name, "category": category, "country": country }),
        )
        .await;
    }

    for text in ["", "grid"] {
        let page = member
            .get(format!("/companies?q={text}&category=upstream&country=NO"))
            .await
            .expect_success();
        assert_eq!(page.collect_field("name"), ["Grid A"]);
    }
}
