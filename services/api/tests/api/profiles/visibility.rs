use crewgrid_api::features::profiles::set_profile_hidden;
use serde_json::{Value, json};

use super::fixtures::*;
use crate::support::*;

#[tokio::test]
async fn profile_needs_a_signed_in_member() {
    let app = spawn_app().await;
    let owner = app.create_member().await;

    let response = app.client.get(format!("/profiles/{}", owner.id)).await;

    response.expect_error(401, "unauthorized");
}

#[tokio::test]
async fn phone_is_visible_only_to_its_owner() {
    let app = spawn_app().await;
    let (owner, moderator) = (app.create_member().await, app.create_moderator().await);

    owner
        .patch("/me/profile", json!({ "phone": "01224 496000" }))
        .await
        .expect_success();

    assert_eq!(get_own_profile(&owner).await["phone"], "01224 496000");
    assert_eq!(get_profile(&moderator, &owner).await["phone"], Value::Null);
}

#[tokio::test]
async fn block_hides_profiles_in_both_directions() {
    let app = spawn_app().await;
    let (blocker, blocked) = (app.create_member().await, app.create_member().await);

    insert_block(&app, &blocker, &blocked).await;

    assert_eq!(
        blocker
            .get(format!("/profiles/{}", blocked.id))
            .await
            .status,
        404
    );
    assert_eq!(
        blocked
            .get(format!("/profiles/{}", blocker.id))
            .await
            .status,
        404
    );
}

#[tokio::test]
async fn suspension_hides_the_profile() {
    let app = spawn_app().await;
    let (owner, viewer) = (app.create_member().await, app.create_member().await);

    insert_suspension(&app, &owner).await;

    assert_eq!(
        viewer.get(format!("/profiles/{}", owner.id)).await.status,
        404
    );
}

#[tokio::test]
async fn hidden_profile_is_visible_only_to_its_owner_and_moderators() {
    let app = spawn_app().await;
    let (owner, viewer, moderator) = (
        app.create_member().await,
        app.create_member().await,
        app.create_moderator().await,
    );

    set_profile_hidden(&mut app.state.pool.acquire().await.unwrap(), owner.id, true)
        .await
        .unwrap();

    assert_eq!(get_own_profile(&owner).await["hidden"], true);
    assert_eq!(get_profile(&moderator, &owner).await["hidden"], true);
    assert_eq!(
        viewer.get(format!("/profiles/{}", owner.id)).await.status,
        404
    );
}
