use futures_util::future::join_all;
use serde_json::json;

use super::{add_competency, add_experience, create_employee, create_person, search_people};
use crate::support::*;

#[tokio::test]
async fn search_finds_a_renamed_member_only_by_the_new_name() {
    let app = spawn_app().await;
    let member = create_person(&app, "Eilidh Munro", "").await;

    member
        .patch("/me/profile", json!({ "name": "Eilidh Reid" }))
        .await
        .expect_success();

    assert_eq!(search_people(&member, "reid").await, ["Eilidh Reid"]);
    assert!(search_people(&member, "munro").await.is_empty());
}

#[tokio::test]
async fn deleted_experience_no_longer_matches() {
    let app = spawn_app().await;
    let member = app.create_member().await;
    let experience = add_experience(&member, json!({ "employer": "Kestrel Drilling" })).await;

    member
        .delete(format!("/me/experiences/{}", experience.get_str("id")))
        .await
        .expect_success();

    assert!(search_people(&member, "kestrel").await.is_empty());
}

#[tokio::test]
async fn simultaneous_edits_are_all_indexed() {
    let app = spawn_app().await;
    let member = create_person(&app, "Piotr", "").await;
    let names = ["rigging", "welding", "painting", "scaffolding", "bolting"];

    join_all(names.map(|name| add_competency(&member, name))).await;

    assert_eq!(search_people(&member, &names.join(" ")).await, ["Piotr"]);
}

#[tokio::test]
async fn text_that_normalisation_lengthens_is_indexed() {
    let app = spawn_app().await;
    // NFKC turns U+FDFA into 18 characters, and U+3316 into six of three bytes each.
    let name = "\u{3316}".repeat(150);

    let member = create_employee(&app, &name, &"\u{FDFA}".repeat(150)).await;

    assert_eq!(search_people(&member, &name).await, [name]);
}

#[tokio::test]
async fn search_omits_a_suspended_member() {
    let app = spawn_app().await;
    let viewer = app.create_member().await;

    insert_suspension(&app, &create_person(&app, "Dale", "").await).await;

    assert!(search_people(&viewer, "dale").await.is_empty());
}

#[tokio::test]
async fn deleting_a_user_removes_the_name_words_that_nobody_else_has() {
    let app = spawn_app().await;
    create_person(&app, "Eilidh Reid", "").await;
    let member = create_employee(&app, "Eilidh Munro", "Brent Marine").await;

    sqlx::query("DELETE FROM users WHERE id = $1")
        .bind(member.id)
        .execute(&app.state.pool)
        .await
        .unwrap();

    let words: Vec<String> = sqlx::query_scalar("SELECT word FROM member_name_words ORDER BY word")
        .fetch_all(&app.state.pool)
        .await
        .unwrap();
    assert_eq!(words, ["eilidh", "reid"]);
}

#[tokio::test]
async fn vectors_can_be_built_under_the_empty_search_path_of_a_restore() {
    let app = spawn_app().await;
    let mut transaction = app.state.pool.begin().await.unwrap();
    sqlx::query("SET LOCAL search_path = ''")
        .execute(&mut *transaction)
        .await
        .unwrap();

    let vector: String = sqlx::query_scalar(
        "SELECT strip(public.build_organization_vector('Ørsted Ltd', 'A'))::text",
    )
    .fetch_one(&mut *transaction)
    .await
    .unwrap();

    assert_eq!(vector, "'@orsted' 'ltd' 'orsted'");
}
