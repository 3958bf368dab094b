use std::collections::HashMap;

use serde_json::json;

use super::fixtures::*;

/// Returns the cells of each row by column name.
async fn export_rows(hiring: &Hiring, query: &str) -> Vec<HashMap<String, String>> {
    let response = hiring
        .admin
        .get(hiring.build_path(&format!("/export?{query}")))
        .await;
    let mut reader = csv::Reader::from_reader(response.bytes.as_slice());
    reader.deserialize().map(Result::unwrap).collect()
}

#[tokio::test]
async fn export_is_utf8_with_a_byte_order_mark() {
    let hiring = Hiring::create_premium().await;
    hiring
        .create_applicant_with(json!({ "name": "Søren Müller" }), &[])
        .await;

    let response = hiring.admin.get(hiring.build_path("/export")).await;

    let text = String::from_utf8(response.bytes).unwrap();
    assert!(
        text.starts_with('\u{FEFF}') && text.contains("Søren Müller"),
        "{text}"
    );
}

#[tokio::test]
async fn name_that_begins_with_an_equals_sign_stays_text() {
    let hiring = Hiring::create_premium().await;
    hiring
        .create_applicant_with(json!({ "name": "=SUM(1,\"2\")" }), &[])
        .await;

    let rows = export_rows(&hiring, "").await;

    assert_eq!(rows[0]["Name"], "'=SUM(1,\"2\")");
}

#[tokio::test]
async fn export_has_a_column_for_each_requirement() {
    let hiring = Hiring::create_premium().await;
    hiring.create_applicant_with(json!({}), &["FOET"]).await;

    let rows = export_rows(&hiring, "").await;

    assert_eq!(rows[0]["BOSIET"], "Yes");
    assert_eq!(rows[0]["OEUK Offshore Medical"], "No");
}

#[tokio::test]
async fn export_applies_the_filters_of_the_list() {
    let hiring = Hiring::create_premium().await;
    hiring
        .create_applicant_with(json!({ "country": "PT" }), &[])
        .await;
    hiring
        .create_applicant_with(json!({ "country": "PL" }), &[])
        .await;

    let rows = export_rows(&hiring, "country=PT").await;

    let countries: Vec<_> = rows.iter().map(|row| &row["Country"]).collect();
    assert_eq!(countries, ["Portugal"]);
}
