use crewgrid_dev::socket_client::SocketClient;
use serde_json::json;
use sqlx::AssertSqlSafe;

use super::fixtures::*;
use crate::{
    companies::fixtures::add_admin,
    forum::create_reply,
    jobs::fixtures::list_ids,
    moderation::fixtures::{Scenario, TARGET_TYPES, build_marker},
    profiles::fixtures::{assert_has_fields, get_own_profile},
    support::*,
};

/// These refer to users, but have no committed row for a member who can sign in.
const TABLES_WITHOUT_ACTIVE_MEMBERS: [&str; 2] = ["stale_member_searches", "suspensions"];

/// Returns the tables, in any schema, that hold the member's id, address or a word of their name.
async fn find_tables_mentioning(app: &TestApp, member: &SignedInMember) -> Vec<String> {
    let pool = &app.state.pool;
    let table_names: Vec<String> =
        sqlx::query_scalar("SELECT relid::regclass::text FROM pg_stat_user_tables")
            .fetch_all(pool)
            .await
            .unwrap();
    let pattern = format!(
        "{}|{}|{}",
        member.id,
        member.email,
        member.name.replace(' ', "|")
    );

    let mut matching_names = Vec::new();
    for name in table_names {
        let query =
            format!("SELECT EXISTS (SELECT FROM {name} AS record WHERE record::text ~* $1)");
        if sqlx::query_scalar(AssertSqlSafe(query))
            .bind(&pattern)
            .fetch_one(pool)
            .await
            .unwrap()
        {
            matching_names.push(name);
        }
    }
    matching_names
}

#[tokio::test]
async fn every_feature_fixture_writes_to_each_table_that_refers_to_users() {
    let Scenario { app, author, .. } = &use_every_feature().await;

    let unused_tables: Vec<String> = sqlx::query_scalar(
        "SELECT conrelid::regclass::text FROM pg_constraint WHERE confrelid = 'users'::regclass
         EXCEPT SELECT unnest($1::text[]) ORDER BY 1",
    )
    .bind(find_tables_mentioning(app, author).await)
    .fetch_all(&app.state.pool)
    .await
    .unwrap();

    assert_eq!(unused_tables, TABLES_WITHOUT_ACTIVE_MEMBERS);
}

#[tokio::test]
async fn no_table_holds_the_name_address_or_id() {
    let Scenario { app, author, .. } = &use_every_feature().await;

    delete_account(author).await;

    let table_names = find_tables_mentioning(app, author).await;
    assert!(
        table_names.is_empty(),
        "the member remains in {table_names:?}"
    );
}

#[tokio::test]
async fn media_store_keeps_only_other_members_files() {
    let Scenario {
        app,
        author,
        viewer,
        ids,
        ..
    } = &use_every_feature().await;

    delete_account(author).await;
    app.run_pending_tasks().await.unwrap();

    let application = viewer
        .get(format!("/applications/{}", ids["application"]))
        .await
        .expect_success();
    assert_eq!(viewer.get(application.get_str("cvUrl")).await.status, 200);
    assert_eq!(app.count_stored_files(), 1);
}

#[tokio::test]
async fn token_and_socket_stop_working() {
    let Scenario { author, .. } = &use_every_feature().await;
    let mut socket = SocketClient::connect(author).await.unwrap();

    delete_account(author).await;

    author.get("/me").await.expect_error(401, "unauthorized");
    assert_eq!(socket.wait_for_close().await, Some(4401));
}

#[tokio::test]
async fn address_can_register_again() {
    let Scenario { app, author, .. } = &use_every_feature().await;

    delete_account(author).await;

    let body = json!({ "email": author.email, "password": PASSWORD });
    let session = app
        .client
        .post("/auth/register", body)
        .await
        .expect_success();
    assert!(session["user"]["profile"].is_null());
}

#[tokio::test]
async fn messages_and_replies_stay_without_an_author() {
    let scenario = use_every_feature().await;

    delete_account(&scenario.author).await;

    for (target_type, expected) in [
        (
            "message",
            json!({ "text": build_marker("message"), "senderId": null }),
        ),
        (
            "reply",
            json!({ "body": build_marker("reply"), "authorId": null }),
        ),
    ] {
        let page = scenario
            .viewer
            .get(scenario.build_target_path(target_type))
            .await
            .expect_success();
        assert_has_fields(&page["items"][0], expected);
    }
}

#[tokio::test]
async fn thread_stays_with_other_members_replies() {
    let scenario = Scenario::create().await;
    create_reply(&scenario.viewer, &scenario.ids["thread"], "Agreed").await;

    delete_account(&scenario.author).await;

    let thread = scenario
        .viewer
        .get(scenario.build_target_path("thread"))
        .await
        .expect_success();
    assert_has_fields(&thread, json!({ "author": null, "replyCount": 1 }));
}

#[tokio::test]
async fn counters_no_longer_include_the_member() {
    let Scenario {
        author,
        viewer,
        ids,
        ..
    } = &use_every_feature().await;

    delete_account(author).await;

    let post = viewer
        .get(format!("/posts/{}", ids["viewer_post"]))
        .await
        .expect_success();
    assert_has_fields(&post, json!({ "likeCount": 0, "commentCount": 0 }));
    let expected_counts = json!({ "connectionCount": 0, "followerCount": 0, "followingCount": 0 });
    assert_has_fields(&get_own_profile(viewer).await, expected_counts);
}

#[tokio::test]
async fn project_passes_to_its_earliest_member() {
    let scenario = Scenario::create().await;

    delete_account(&scenario.author).await;

    let project = scenario
        .viewer
        .get(scenario.build_target_path("project"))
        .await
        .expect_success();
    assert_has_fields(&project, json!({ "role": "owner", "memberCount": 1 }));
}

#[tokio::test]
async fn jobs_close_only_when_the_last_admin_leaves() {
    let Scenario {
        app,
        author,
        viewer,
        ids,
        ..
    } = &Scenario::create().await;
    let second_admin = add_admin(app, author, &ids["company"]).await;

    delete_account(author).await;
    assert_eq!(list_ids(viewer, "/jobs").await.len(), 1);

    delete_account(&second_admin).await;
    assert!(list_ids(viewer, "/jobs").await.is_empty());
}

#[tokio::test]
async fn report_outlives_its_reporter() {
    let scenario = Scenario::create().await;
    scenario.report_target("post").await;

    delete_account(&scenario.viewer).await;

    assert_eq!(scenario.list_cases("open").await[0]["reportCount"], 1);
}

#[tokio::test]
async fn cases_remain_only_for_content_that_outlives_its_author() {
    let scenario = Scenario::create().await;
    for target_type in TARGET_TYPES {
        scenario.report_target(target_type).await;
    }

    delete_account(&scenario.author).await;

    let cases = scenario.list_cases("open").await;
    let target_types: Vec<_> = cases
        .iter()
        .map(|case| case.get_str("targetType"))
        .collect();
    assert_eq!(
        target_types,
        ["message", "company", "job", "project", "reply", "thread"]
    );
}

#[tokio::test]
async fn history_outlives_its_moderator() {
    let mut scenario = Scenario::create().await;
    scenario.hide_target("post").await;

    delete_account(&scenario.moderator).await;

    scenario.moderator = scenario.app.create_moderator().await;
    let action = &scenario.list_actions().await["items"][0];
    assert_has_fields(action, json!({ "kind": "hide", "moderator": null }));
}
