use serde_json::{Value, json};

use super::fixtures::*;
use crate::support::*;

/// Creates, oldest first, applicants who hold one, both and none of the requirements.
async fn create_hiring_with_three_applicants() -> Hiring {
    let hiring = Hiring::create_premium().await;
    let partial = json!({ "name": "Partial", "country": "PL", "availableFrom": "2030-04-12" });
    hiring
        .create_applicant_with(partial, &["OEUK medical"])
        .await;
    let full = json!({ "name": "Full", "country": "PT", "availableFrom": "2030-04-13" });
    hiring
        .create_applicant_with(full, &["FOET", "OEUK medical"])
        .await;
    let uncertified = json!({ "name": "Uncertified", "country": "PT" });
    hiring.create_applicant_with(uncertified, &["ENG1"]).await;
    hiring
}

fn collect_names(applicants: &[Value]) -> Vec<&str> {
    applicants
        .iter()
        .map(|item| item["applicant"].get_str("name"))
        .collect()
}

#[tokio::test]
async fn pages_list_the_best_match_first() {
    let hiring = create_hiring_with_three_applicants().await;

    let applicants = collect_pages(&hiring.admin, &hiring.build_path("?limit=1")).await;

    assert_eq!(
        collect_names(&applicants),
        ["Full", "Partial", "Uncertified"]
    );
}

#[tokio::test]
async fn pages_in_date_order_list_the_newest_first() {
    let hiring = create_hiring_with_three_applicants().await;

    let applicants = collect_pages(&hiring.admin, &hiring.build_path("?order=date&limit=2")).await;

    assert_eq!(
        collect_names(&applicants),
        ["Uncertified", "Full", "Partial"]
    );
}

#[tokio::test]
async fn each_filter_keeps_only_the_applicants_who_pass_it() {
    let hiring = create_hiring_with_three_applicants().await;

    for (query, expected_names) in [
        ("heldRequirements=0,1", vec!["Full"]),
        ("heldRequirements=1", vec!["Full", "Partial"]),
        ("country=PT", vec!["Full", "Uncertified"]),
        ("availableBy=2030-04-12", vec!["Partial"]),
        ("country=PT&availableBy=2030-04-13", vec!["Full"]),
        ("status=reviewed", vec![]),
    ] {
        let page = hiring.list_applicants(query).await;
        assert_eq!(collect_names(page.get_items()), expected_names, "{query}");
    }
}

#[tokio::test]
async fn totals_cover_every_page() {
    let hiring = create_hiring_with_three_applicants().await;

    let page = hiring.list_applicants("order=date&limit=1").await;

    assert_eq!(page["matchingCount"], 3);
    assert_eq!(page["fullyCertifiedCount"], 1);
}

#[tokio::test]
async fn ids_are_those_of_the_filtered_list() {
    let hiring = create_hiring_with_three_applicants().await;

    let response = hiring.admin.get(hiring.build_path("/ids?country=PT")).await;

    let page = hiring.list_applicants("country=PT").await;
    assert_eq!(
        response.body["applicationIds"],
        json!(page.collect_field("id"))
    );
}

#[tokio::test]
async fn counts_put_a_withdrawn_application_apart_from_its_status() {
    let hiring = Hiring::create_premium().await;
    for status in ["submitted", "reviewed", "reviewed", "rejected"] {
        hiring
            .set_status(&hiring.create_applicant().await, status)
            .await
            .expect_success();
    }
    hiring.create_applicant().await.withdraw_application().await;

    let page = hiring.list_applicants("status=undecided").await;

    let expected_counts = json!({
        "undecided": 3, "submitted": 1, "reviewed": 2, "shortlisted": 0,
        "rejected": 1, "hired": 0, "withdrawn": 1,
    });
    assert_eq!(page["counts"], expected_counts);
    assert_eq!(page["matchingCount"], 3);
}

#[tokio::test]
async fn malformed_requirement_filter_returns_400_that_names_it() {
    let hiring = Hiring::create_premium().await;

    let response = hiring
        .admin
        .get(hiring.build_path("?heldRequirements=all"))
        .await;

    assert!(
        response
            .expect_error(400, "bad_request")
            .contains("heldRequirements")
    );
}
