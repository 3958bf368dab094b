use serde_json::json;

use super::{
    add_certification, add_competency, add_education, create_employee, create_person, search_people,
};
use crate::support::*;

#[tokio::test]
async fn search_matches_employer_school_competency_and_certification() {
    let app = spawn_app().await;
    let viewer = app.create_member().await;
    let member = create_employee(&app, "Eilidh Munro", "Brent Marine").await;
    add_education(&member, "Granite City College").await;
    add_competency(&member, "Cable jointing").await;
    add_certification(&member, json!({ "name": "BOSIET" })).await;

    for text in [
        "brent marine",
        "city college",
        "jointing",
        "bosiet",
        "munro brent bosiet",
    ] {
        assert_eq!(
            search_people(&viewer, text).await,
            ["Eilidh Munro"],
            "{text}"
        );
    }
}

#[tokio::test]
async fn search_matches_a_certification_by_its_catalogue_alias() {
    let app = spawn_app().await;
    let member = create_person(&app, "Eilidh Munro", "").await;
    add_certification(&member, json!({ "name": "BOSIET" })).await;

    assert_eq!(
        search_people(&member, "offshore survival").await,
        ["Eilidh Munro"]
    );
}

#[tokio::test]
async fn search_does_not_match_private_data() {
    let app = spawn_app().await;
    let (viewer, member) = (app.create_member().await, app.create_member().await);
    member
        .patch("/me/profile", json!({ "phone": "07700900123" }))
        .await
        .expect_success();
    add_certification(&member, json!({ "name": "OEUK Offshore Medical" })).await;
    add_certification(&member, json!({ "name": "HUET", "isPrivate": true })).await;

    for text in ["oeuk", "huet", "07700900123", &member.email] {
        assert!(search_people(&viewer, text).await.is_empty(), "{text}");
    }
}

#[tokio::test]
async fn search_ignores_case_accents_and_apostrophes() {
    let app = spawn_app().await;
    for (name, text) in [
        ("Sofía Muñoz", "MUNOZ"),
        ("Henrik Sæther", "saether"),
        ("Lars Ostergaard", "Østergaard"),
        ("Zoë Kowalczyk", "Zoe\u{308}"),
        ("Sean O’Brien", "o'brien"),
    ] {
        let member = create_person(&app, name, "").await;
        assert_eq!(search_people(&member, text).await, [name]);
    }
}

#[tokio::test]
async fn search_matches_names_in_other_scripts() {
    let app = spawn_app().await;
    for (name, text) in [
        ("王小明", "王"),
        ("نور السيد", "نور"),
        ("Айгерим Касым", "Касым"),
    ] {
        let member = create_person(&app, name, "").await;
        assert_eq!(search_people(&member, text).await, [name]);
    }
}

#[tokio::test]
async fn search_matches_unfinished_text() {
    let app = spawn_app().await;
    let member = create_person(&app, "Callum Reid", "Oil and Gas").await;

    for text in ["c", "cal", "c rei", "oil and", "oil and g"] {
        assert_eq!(
            search_people(&member, text).await,
            ["Callum Reid"],
            "{text}"
        );
    }
}

#[tokio::test]
async fn search_allows_one_typo_in_a_name() {
    let app = spawn_app().await;
    let member = create_person(&app, "John Smith", "Driller").await;

    for text in [
        "smyth",
        "smth",
        "smiith",
        "msith",
        "zmith",
        "jhon smith",
        "jon smith",
        "smyth driller",
    ] {
        assert_eq!(search_people(&member, text).await, ["John Smith"], "{text}");
    }
}

#[tokio::test]
async fn search_does_not_allow_two_typos_in_a_word() {
    let app = spawn_app().await;
    let member = create_person(&app, "John Smith", "").await;

    assert!(search_people(&member, "snyth").await.is_empty());
}

#[tokio::test]
async fn abbreviation_with_an_ampersand_is_one_word() {
    let app = spawn_app().await;
    let member = create_person(&app, "Marta Silva", "E&I Technician").await;
    create_person(&app, "Elena Ibarra", "Energy Inspector").await;

    for text in [
        "E&I",
        "e & i",
        "E and I",
        "I&E",
        "electrical and instrumentation",
    ] {
        assert_eq!(
            search_people(&member, text).await,
            ["Marta Silva"],
            "{text}"
        );
    }
}

#[tokio::test]
async fn abbreviation_matches_its_expansion_among_other_words() {
    let app = spawn_app().await;
    let member = create_person(&app, "Noor", "Health, Safety & Environment Advisor").await;
    create_person(&app, "Dale", "Health, Safety & Environment Manager").await;

    assert_eq!(search_people(&member, "hse advisor").await, ["Noor"]);
}

#[tokio::test]
async fn expansion_is_not_transitive() {
    let app = spawn_app().await;
    let member = create_person(&app, "Dale", "BOP Technician").await;
    create_person(&app, "Owen", "Balance of Plant Technician").await;

    assert_eq!(search_people(&member, "blowout preventer").await, ["Dale"]);
}

#[tokio::test]
async fn plural_matches_the_singular() {
    let app = spawn_app().await;
    let member = create_person(&app, "Carlos", "Welder").await;

    assert_eq!(search_people(&member, "welders").await, ["Carlos"]);
}

#[tokio::test]
async fn ambiguous_employer_alias_matches_only_the_whole_name() {
    let app = spawn_app().await;
    let member = create_employee(&app, "Luc", "Total S.A.").await;
    create_employee(&app, "Dale", "Total Safety").await;

    assert_eq!(search_people(&member, "TotalEnergies").await, ["Luc"]);
}

#[tokio::test]
async fn wildcards_and_operators_match_nobody() {
    let app = spawn_app().await;
    let member = app.create_member().await;

    for text in [
        "%",
        "_",
        "'",
        "\"",
        "\\",
        ":*",
        "!zz",
        "zz | alex",
        "%lex",
        "' OR 1=1 --",
        "#country:GB",
    ] {
        assert!(search_people(&member, text).await.is_empty(), "{text}");
    }
}

#[tokio::test]
async fn text_with_wildcard_characters_matches_itself() {
    let app = spawn_app().await;
    let headline = r#"100% "up_time" C:\rig"#;
    let member = create_person(&app, "Priya", headline).await;

    assert_eq!(search_people(&member, headline).await, ["Priya"]);
}

#[tokio::test]
async fn search_returns_422_for_more_than_150_characters() {
    let app = spawn_app().await;
    let member = app.create_member().await;

    let response = member
        .get(format!("/search/people?q={}", "a".repeat(151)))
        .await;

    assert_eq!(
        response.expect_field_error("q"),
        "Use at most 150 characters."
    );
}
