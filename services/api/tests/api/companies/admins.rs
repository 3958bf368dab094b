use crewgrid_api::features::companies::remove_admin_from_companies;
use serde_json::json;

use super::fixtures::*;
use crate::support::*;

#[tokio::test]
async fn added_admin_can_open_the_console() {
    let app = spawn_app().await;
    let founder = app.create_member().await;
    let company_id = create_company(&founder).await;

    let admin = add_admin(&app, &founder, &company_id).await;

    let console = admin
        .get(format!("/companies/{company_id}/console"))
        .await
        .expect_success();
    assert_eq!(console["admins"].as_array().unwrap().len(), 2);
}

#[tokio::test]
async fn admin_who_is_added_twice_is_notified_once() {
    let app = spawn_app().await;
    let founder = app.create_member().await;
    let company_id = create_company(&founder).await;
    let admin = add_admin(&app, &founder, &company_id).await;

    founder
        .put(build_admin_path(&company_id, &admin), json!({}))
        .await
        .expect_success();

    let kinds = list_notification_kinds(&admin).await;
    assert_eq!(
        kinds
            .iter()
            .filter(|kind| *kind == "company_admin_added")
            .count(),
        1
    );
}

#[tokio::test]
async fn add_admin_returns_403_for_a_member_who_is_no_connection() {
    let app = spawn_app().await;
    let (founder, stranger) = (app.create_member().await, app.create_member().await);
    let company_id = create_company(&founder).await;

    let response = founder
        .put(build_admin_path(&company_id, &stranger), json!({}))
        .await;

    assert!(
        response
            .expect_error(403, "forbidden")
            .contains("connections")
    );
}

#[tokio::test]
async fn removed_admin_loses_access_at_once() {
    let app = spawn_app().await;
    let founder = app.create_member().await;
    let company_id = create_company(&founder).await;
    let admin = add_admin(&app, &founder, &company_id).await;

    founder
        .delete(build_admin_path(&company_id, &admin))
        .await
        .expect_success();

    update_company(&admin, &company_id, json!({}))
        .await
        .expect_error(403, "forbidden");
}

#[tokio::test]
async fn last_admin_cannot_leave() {
    let app = spawn_app().await;
    let founder = app.create_member().await;
    let company_id = create_company(&founder).await;

    let response = founder
        .delete(build_admin_path(&company_id, &founder))
        .await;

    response.expect_error(409, "conflict");
}

#[tokio::test]
async fn two_admins_who_remove_each_other_concurrently_leave_one() {
    let app = spawn_app().await;
    let founder = app.create_member().await;
    let company_id = create_company(&founder).await;
    let admin = add_admin(&app, &founder, &company_id).await;

    tokio::join!(
        founder.delete(build_admin_path(&company_id, &admin)),
        admin.delete(build_admin_path(&company_id, &founder)),
    );

    assert_eq!(app.count_rows("company_admins").await, 1);
}

#[tokio::test]
async fn remove_admin_from_companies_returns_only_those_left_without_an_admin() {
    let app = spawn_app().await;
    let founder = app.create_member().await;
    let sole_company_id = create_company(&founder).await;
    add_admin(&app, &founder, &create_company(&founder).await).await;
    let mut connection = app.state.pool.acquire().await.unwrap();

    let company_ids = remove_admin_from_companies(&mut connection, founder.id)
        .await
        .unwrap();

    assert_eq!(json!(company_ids), json!([sole_company_id]));
}
