use serde_json::json;
use uuid::Uuid;

use super::fixtures::*;
use crate::support::*;

#[tokio::test]
async fn create_company_makes_the_caller_its_admin_on_the_free_plan() {
    let app = spawn_app().await;
    let admin = app.create_member().await;

    let company_id = create_company(&admin).await;

    let page = admin.get("/me/companies").await.expect_success();
    assert_eq!(page.collect_field("id"), [company_id]);
    assert_eq!(page["items"][0]["plan"], "free");
}

#[tokio::test]
async fn create_company_returns_403_until_the_email_address_is_confirmed() {
    let app = spawn_app().await;
    let member = app.create_member().await;
    sqlx::query("UPDATE users SET email_confirmed = false")
        .execute(&app.state.pool)
        .await
        .unwrap();

    let response = member
        .post("/companies", json!({ "name": "Nordhav" }))
        .await;

    response.expect_error(403, "email_unconfirmed");
}

#[tokio::test]
async fn concurrent_repeats_of_one_key_create_one_company() {
    let app = spawn_app().await;
    let admin = app.create_member().await;
    let key = Uuid::new_v4();

    let responses = send_concurrently(async || {
        admin
            .post_with_key("/companies", key, json!({ "name": "Nordhav" }))
            .await
    })
    .await;

    assert!(responses.iter().all(|response| response.status == 201));
    assert_eq!(app.count_rows("companies").await, 1);
}

#[tokio::test]
async fn update_company_keeps_the_absent_fields() {
    let app = spawn_app().await;
    let admin = app.create_member().await;
    let company_id = create_company_with(&admin, json!({ "website": "nordhav.example" })).await;

    let company = update_company(&admin, &company_id, json!({ "about": "New." }))
        .await
        .expect_success();

    assert_eq!(company["about"], "New.");
    assert_eq!(company["website"], "https://nordhav.example/");
}

#[tokio::test]
async fn update_company_names_each_invalid_field() {
    let app = spawn_app().await;
    let admin = app.create_member().await;
    let company_id = create_premium_company(&app, &admin).await;
    let foreign_image_url = upload_image(&app.create_member().await.client, "company_image").await;

    for (field_name, value) in [
        ("name", " ".to_owned()),
        ("name", "n".repeat(151)),
        ("about", "a".repeat(10_001)),
        ("website", "javascript:alert(1)".to_owned()),
        ("brandColor", "teal".to_owned()),
        ("logoUrl", foreign_image_url.clone()),
        ("bannerUrl", foreign_image_url),
    ] {
        let response = update_company(&admin, &company_id, json!({ field_name: value })).await;
        response.expect_field_error(field_name);
    }
}

#[tokio::test]
async fn update_company_accepts_the_unchanged_logo_of_another_admin() {
    let app = spawn_app().await;
    let founder = app.create_member().await;
    let logo = json!({ "logoUrl": upload_image(&founder, "company_image").await });
    let company_id = create_company_with(&founder, logo.clone()).await;
    let second_admin = add_admin(&app, &founder, &company_id).await;

    let response = update_company(&second_admin, &company_id, logo.clone()).await;

    assert_eq!(response.expect_success()["logoUrl"], logo["logoUrl"]);
}

#[tokio::test]
async fn follower_count_leaves_out_suspended_members() {
    let app = spawn_app().await;
    let company_id = create_company(&app.create_member().await.client).await;
    let (follower, suspended) = (app.create_member().await, app.create_member().await);
    for member in [&follower, &suspended] {
        member
            .put(format!("/companies/{company_id}/follow"), json!({}))
            .await
            .expect_success();
    }

    insert_suspension(&app, &suspended).await;

    assert_eq!(
        get_company(&follower, &company_id).await["followerCount"],
        1
    );
}

#[tokio::test]
async fn hidden_company_is_visible_only_to_its_admins_and_moderators() {
    let app = spawn_app().await;
    let (admin, member) = (app.create_member().await, app.create_member().await);
    let moderator = app.create_moderator().await;
    let company_id = create_company(&admin).await;

    hide_company(&app, &company_id).await;

    member
        .get(format!("/companies/{company_id}"))
        .await
        .expect_error(404, "not_found");
    assert_eq!(get_company(&admin, &company_id).await["hidden"], true);
    assert_eq!(get_company(&moderator, &company_id).await["hidden"], true);
}
