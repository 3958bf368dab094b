use serde_json::json;

use super::{add_education, create_employee, create_person, filter_people};
use crate::support::*;

#[tokio::test]
async fn result_must_match_the_text_and_every_filter() {
    let app = spawn_app().await;
    let profile = json!({ "name": "Ingrid", "headline": "Diver", "country": "NO", "memberType": "student", "categories": ["technology", "exploration"] });
    let viewer = app.create_member_with(profile.clone()).await;
    for difference in [
        json!({ "headline": "Welder" }),
        json!({ "country": "DK" }),
        json!({ "memberType": "graduate" }),
        json!({ "categories": ["technology"] }),
    ] {
        app.create_member_with(merge_json(profile.clone(), difference))
            .await;
    }

    let parameters = [
        ("q", "diver"),
        ("country", "NO"),
        ("memberType", "student"),
        ("category", "exploration"),
    ];

    assert_eq!(filter_people(&viewer, &parameters).await, ["Ingrid"]);
}

#[tokio::test]
async fn blank_parameters_list_every_member() {
    let app = spawn_app().await;
    let (viewer, _) = (app.create_member().await, app.create_member().await);

    assert_eq!(
        filter_people(&viewer, &[("q", " "), ("employer", "")])
            .await
            .len(),
        2
    );
}

#[tokio::test]
async fn employer_filter_compares_whole_names_through_aliases() {
    let app = spawn_app().await;
    let viewer = create_employee(&app, "Luc", "TotalEnergies SE").await;
    create_employee(&app, "Dale", "Total Safety").await;

    assert_eq!(
        filter_people(&viewer, &[("employer", "total")]).await,
        ["Luc"]
    );
}

#[tokio::test]
async fn school_filter_lists_students_and_not_employees() {
    let app = spawn_app().await;
    let student = create_person(&app, "Rory", "").await;
    add_education(&student, "The University of Strathmore").await;
    create_employee(&app, "Elena", "University of Strathmore").await;

    assert_eq!(
        filter_people(&student, &[("school", "university of strathmore")]).await,
        ["Rory"]
    );
}

#[tokio::test]
async fn self_employed_is_no_employer() {
    let app = spawn_app().await;
    let viewer = create_employee(&app, "Piotr", "Self-employed").await;

    assert!(
        filter_people(&viewer, &[("employer", "Self-employed")])
            .await
            .is_empty()
    );
}
