use crewgrid_api::features::profiles::set_profile_hidden;
use crewgrid_dev::network::{block_member, connect_members, follow_member, request_connection};
use futures_util::future::join_all;
use serde_json::Value;

use crate::support::*;

/// Returns the connection, follower and following counts.
async fn get_counts(member: &SignedInMember) -> [Value; 3] {
    let profile = member
        .get(format!("/profiles/{}", member.id))
        .await
        .expect_success();
    ["connectionCount", "followerCount", "followingCount"].map(|name| profile[name].clone())
}

async fn create_connected_members(app: &TestApp) -> (SignedInMember, SignedInMember) {
    let (member, colleague) = (app.create_member().await, app.create_member().await);
    connect_members(&member, &colleague).await;
    (member, colleague)
}

async fn delete_user(app: &TestApp, member: &SignedInMember) {
    sqlx::query("DELETE FROM users WHERE id = $1")
        .bind(member.id)
        .execute(&app.state.pool)
        .await
        .unwrap();
}

#[tokio::test]
async fn follow_counts_in_one_direction() {
    let app = spawn_app().await;
    let (follower, followee) = (app.create_member().await, app.create_member().await);

    follow_member(&follower, &followee).await.expect_success();

    assert_eq!(get_counts(&follower).await, [0, 0, 1]);
    assert_eq!(get_counts(&followee).await, [0, 1, 0]);
}

#[tokio::test]
async fn pending_request_is_not_counted() {
    let app = spawn_app().await;
    let (requester, addressee) = (app.create_member().await, app.create_member().await);

    request_connection(&requester, &addressee)
        .await
        .expect_success();

    assert_eq!(get_counts(&addressee).await, [0, 0, 0]);
}

#[tokio::test]
async fn counts_are_exact_when_five_members_request_each_other_at_once() {
    let app = spawn_app().await;
    let members = join_all((0..5).map(|_| app.create_member())).await;
    let requests = members.iter().flat_map(|requester| {
        members
            .iter()
            .filter(|addressee| addressee.id != requester.id)
            .map(|addressee| request_connection(requester, addressee))
    });

    join_all(requests).await;

    for member in &members {
        assert_eq!(get_counts(member).await, [4, 4, 4]);
    }
}

#[tokio::test]
async fn block_subtracts_the_pair_from_the_counts() {
    let app = spawn_app().await;
    let (member, colleague) = create_connected_members(&app).await;

    block_member(&colleague, &member).await.expect_success();

    assert_eq!(get_counts(&member).await, [0, 0, 0]);
}

#[tokio::test]
async fn suspended_member_is_not_counted() {
    let app = spawn_app().await;
    let (member, colleague) = create_connected_members(&app).await;

    insert_suspension(&app, &colleague).await;

    assert_eq!(get_counts(&member).await, [0, 0, 0]);
}

#[tokio::test]
async fn member_is_counted_only_while_their_profile_is_not_hidden() {
    let app = spawn_app().await;
    let (member, colleague) = create_connected_members(&app).await;
    let mut connection = app.state.pool.acquire().await.unwrap();

    for (hidden, expected_count) in [(true, 0), (false, 1)] {
        set_profile_hidden(&mut connection, colleague.id, hidden)
            .await
            .unwrap();
        assert_eq!(get_counts(&member).await, [expected_count; 3]);
    }
}

#[tokio::test]
async fn deleted_member_is_subtracted() {
    let app = spawn_app().await;
    let (member, colleague) = create_connected_members(&app).await;

    delete_user(&app, &colleague).await;

    assert_eq!(get_counts(&member).await, [0, 0, 0]);
}

#[tokio::test]
async fn member_who_is_suspended_and_then_deleted_is_subtracted_once() {
    let app = spawn_app().await;
    let (member, colleague) = create_connected_members(&app).await;
    insert_suspension(&app, &colleague).await;

    delete_user(&app, &colleague).await;

    assert_eq!(get_counts(&member).await, [0, 0, 0]);
}
