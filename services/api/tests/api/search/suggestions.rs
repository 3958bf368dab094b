use crewgrid_dev::network::{connect_members, request_connection};
use serde_json::{Value, json};

use super::{add_competency, add_education, add_experience};
use crate::support::*;

async fn list_suggestions(viewer: &SignedInMember) -> Vec<Value> {
    viewer
        .get("/suggestions")
        .await
        .expect_success()
        .get_items()
        .to_vec()
}

/// Returns the first reason of a colleague, when each has one experience with the given dates.
async fn get_colleague_reason(viewer_dates: Value, colleague_dates: Value) -> Value {
    let app = spawn_app().await;
    let (viewer, colleague) = (app.create_member().await, app.create_member().await);
    add_experience(
        &viewer,
        merge_json(json!({ "employer": "Equinor" }), viewer_dates),
    )
    .await;
    add_experience(
        &colleague,
        merge_json(json!({ "employer": "Statoil ASA" }), colleague_dates),
    )
    .await;
    list_suggestions(&viewer).await[0]["reasons"][0].clone()
}

#[tokio::test]
async fn suggestion_lists_everything_that_adds_to_its_score() {
    let app = spawn_app().await;
    let (viewer, colleague) = (app.create_member().await, app.create_member().await);
    for member in [&viewer, &colleague] {
        add_competency(member, "Rigging").await;
        add_education(member, "Granite City College").await;
        add_experience(member, json!({ "employer": "Brent Marine" })).await;
    }

    let suggestions = list_suggestions(&viewer).await;

    let reasons = suggestions[0]["reasons"].as_array().unwrap();
    let names: Vec<_> = reasons.iter().map(|reason| &reason["name"]).collect();
    assert_eq!(
        names,
        [
            "Brent Marine",
            "Granite City College",
            "upstream",
            "Rigging"
        ]
    );
    assert_eq!(suggestions[0]["score"], 3 + 3 + 2 + 1);
}

#[tokio::test]
async fn reason_has_the_overlapping_years() {
    let reason = get_colleague_reason(
        json!({ "startDate": "2018-03" }),
        json!({ "startDate": "2016", "endDate": "2021" }),
    )
    .await;

    assert_eq!(
        reason,
        json!({ "kind": "employer", "name": "Equinor", "startYear": 2018, "endYear": 2021 })
    );
}

#[tokio::test]
async fn reason_has_no_end_year_while_both_are_there() {
    let reason = get_colleague_reason(
        json!({ "startDate": "2018" }),
        json!({ "startDate": "2022-05-01" }),
    )
    .await;

    assert_eq!(
        (&reason["startYear"], &reason["endYear"]),
        (&json!(2022), &Value::Null)
    );
}

#[tokio::test]
async fn reason_has_no_years_when_one_left_before_the_other_joined() {
    let reason = get_colleague_reason(
        json!({ "startDate": "2018-03" }),
        json!({ "startDate": "2016", "endDate": "2018-02" }),
    )
    .await;

    assert_eq!(
        (&reason["kind"], &reason["startYear"]),
        (&json!("employer"), &Value::Null)
    );
}

#[tokio::test]
async fn suggestions_omit_the_caller_connections_suspended_members_and_zero_scores() {
    let app = spawn_app().await;
    let viewer = app.create_member().await;
    connect_members(&app.create_member().await, &viewer).await;
    insert_suspension(&app, &app.create_member().await).await;
    app.create_member_with(json!({ "categories": ["technology"] }))
        .await;

    assert!(list_suggestions(&viewer).await.is_empty());
}

#[tokio::test]
async fn member_with_a_pending_request_stays_suggested() {
    let app = spawn_app().await;
    let (viewer, addressee) = (app.create_member().await, app.create_member().await);

    request_connection(&viewer, &addressee)
        .await
        .expect_success();

    assert_eq!(
        list_suggestions(&viewer).await[0]["relationship"]["connectionState"],
        "outgoing"
    );
}

#[tokio::test]
async fn suggestions_count_only_incoming_requests() {
    let app = spawn_app().await;
    let viewer = app.create_member().await;
    request_connection(&app.create_member().await, &viewer)
        .await
        .expect_success();
    request_connection(&viewer, &app.create_member().await)
        .await
        .expect_success();

    assert_eq!(
        viewer.get("/suggestions").await.body["incomingRequestCount"],
        1
    );
}
