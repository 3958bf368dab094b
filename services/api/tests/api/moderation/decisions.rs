use serde_json::json;
use uuid::Uuid;

use super::fixtures::*;
use crate::support::*;

#[tokio::test]
async fn hiding_moves_the_case_out_of_the_open_queue() {
    let scenario = Scenario::create().await;

    scenario.hide_target("post").await;

    assert!(scenario.list_cases("open").await.is_empty());
    assert_eq!(scenario.list_cases("actioned").await.len(), 1);
}

#[tokio::test]
async fn dismissal_leaves_the_content_visible() {
    let scenario = Scenario::create().await;
    let report = scenario.report_target("post").await;

    scenario.decide_report(&report, "dismiss").await;

    assert_eq!(
        scenario
            .viewer
            .get(scenario.build_target_path("post"))
            .await
            .status,
        200
    );
}

#[tokio::test]
async fn new_report_reopens_a_dismissed_case() {
    let scenario = Scenario::create().await;
    let report = scenario.report_target("post").await;
    scenario.decide_report(&report, "dismiss").await;

    scenario.report_target("post").await;

    assert_eq!(scenario.list_cases("open").await[0]["reportCount"], 2);
}

#[tokio::test]
async fn author_is_notified_when_each_target_type_is_hidden_and_restored() {
    let scenario = Scenario::create().await;

    for target_type in TARGET_TYPES {
        let mut expected_kinds = vec!["content_restored".to_owned(), "content_hidden".to_owned()];
        expected_kinds.extend(list_notification_kinds(&scenario.author).await);

        let report = scenario.hide_target(target_type).await;
        scenario.decide_report(&report, "undo").await;

        let kinds = list_notification_kinds(&scenario.author).await;
        assert_eq!(kinds, expected_kinds[..kinds.len()], "{target_type}");
    }
}

#[tokio::test]
async fn hiding_a_transferred_project_notifies_its_new_owner() {
    let scenario = Scenario::create().await;
    let report = scenario.report_target("project").await;
    let path = format!("/projects/{}/owner", scenario.ids["project"]);
    scenario
        .author
        .put(path, json!({ "userId": scenario.viewer.id }))
        .await
        .expect_success();

    scenario.decide_report(&report, "hide").await;

    assert_eq!(
        list_notification_kinds(&scenario.viewer).await[0],
        "content_hidden"
    );
}

#[tokio::test]
async fn dismissing_a_hidden_case_returns_409() {
    let scenario = Scenario::create().await;
    let report = scenario.hide_target("post").await;

    decide_report(&scenario.moderator, &report, "dismiss")
        .await
        .expect_error(409, "conflict");
}

#[tokio::test]
async fn concurrent_decisions_are_recorded_once() {
    let scenario = Scenario::create().await;
    let report = scenario.report_target("post").await;

    send_concurrently(async || decide_report(&scenario.moderator, &report, "hide").await).await;

    assert_eq!(
        scenario.list_actions().await.collect_field("kind"),
        ["hide"]
    );
}

#[tokio::test]
async fn case_can_be_decided_after_its_target_is_deleted() {
    let scenario = Scenario::create().await;

    for (target_type, prefix) in [
        ("post", "/posts"),
        ("comment", "/comments"),
        ("thread", "/forum/threads"),
        ("reply", "/forum/replies"),
        ("project", "/projects"),
    ] {
        let report = scenario.report_target(target_type).await;
        let path = format!("{prefix}/{}", scenario.ids[target_type]);
        scenario.author.delete(path).await.expect_success();

        assert_eq!(
            scenario.decide_report(&report, "hide").await["status"],
            "actioned"
        );
    }
}

#[tokio::test]
async fn deciding_an_unknown_report_returns_404() {
    let app = spawn_app().await;
    let moderator = app.create_moderator().await;

    decide_report(&moderator, &json!({ "id": Uuid::new_v4() }), "hide")
        .await
        .expect_error(404, "not_found");
}

#[tokio::test]
async fn history_lists_decisions_newest_first() {
    let scenario = Scenario::create().await;
    let report = scenario.hide_target("post").await;
    scenario.decide_report(&report, "undo").await;
    scenario.decide_report(&report, "dismiss").await;

    assert_eq!(
        scenario.list_actions().await.collect_field("kind"),
        ["dismiss", "undo", "hide"]
    );
}

#[tokio::test]
async fn history_names_the_moderator_the_author_and_the_content() {
    let scenario = Scenario::create().await;

    scenario.hide_target("thread").await;

    let action = &scenario.list_actions().await["items"][0];
    assert_eq!(action["moderator"]["userId"], json!(scenario.moderator.id));
    assert_eq!(action["member"]["name"], AUTHOR_NAME);
    assert_eq!(action["excerpt"], build_marker("thread"));
}

#[tokio::test]
async fn counts_cover_only_open_cases() {
    let scenario = Scenario::create().await;
    scenario.report_target("job").await;
    scenario.hide_target("post").await;

    let counts = scenario
        .moderator
        .get("/moderation/counts")
        .await
        .expect_success();

    assert_eq!(
        counts,
        json!({ "reportCount": 1, "planOrderCount": 0, "verificationCount": 0 })
    );
}
