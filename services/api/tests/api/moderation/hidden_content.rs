use serde_json::{Value, json};

use super::fixtures::*;
use crate::{
    security::operations::{Operation, list_operations},
    support::*,
};

/// A path prefix, and the key in `Scenario::ids` of a record that its routes accept.
const PATH_RECORDS: [(&str, &str); 9] = [
    ("/posts/{", "post"),
    ("/posts/{", "viewer_post"),
    ("/forum/threads/{", "thread"),
    ("/forum/threads/{", "viewer_thread"),
    ("/projects/{", "project"),
    ("/jobs/{", "job"),
    ("/companies/{", "company"),
    ("/profiles/{", "profile"),
    ("/conversations/{", "conversation"),
];

/// An applicant's own record keeps the job's title and the company's name, so that they know who
/// received their CV.
const OWN_APPLICATIONS_PATH: &str = "/me/applications";

/// Returns every GET route, with each of the scenario's ids and filters that it accepts.
fn list_read_paths(scenario: &Scenario, marker: &str) -> Vec<String> {
    let filters = [
        ("q", marker),
        ("category", "upstream"),
        ("authorId", scenario.ids["profile"].as_str()),
        ("memberId", scenario.ids["profile"].as_str()),
        ("projectId", scenario.ids["project"].as_str()),
    ];
    let mut paths = Vec::new();
    for operation in list_operations()
        .iter()
        .filter(|operation| operation.method == "GET")
    {
        if !operation.path.contains('{') && operation.path != OWN_APPLICATIONS_PATH {
            paths.push(operation.path.to_owned());
        }
        for (prefix, key) in PATH_RECORDS {
            if operation.path.starts_with(prefix) {
                paths.push(operation.build_path(&scenario.ids[key]));
            }
        }
        for (name, value) in filters {
            if operation.has_parameter(name) {
                paths.push(format!("{}?{name}={value}", operation.path));
            }
        }
    }
    paths
}

/// Returns the paths whose response shows the viewer the author's content of `target_type`.
async fn find_paths_showing(scenario: &Scenario, target_type: &str) -> Vec<String> {
    let marker = build_marker(target_type);
    let mut paths = Vec::new();
    for path in list_read_paths(scenario, &marker) {
        let response = scenario.viewer.get(&path).await;
        assert!(response.status < 500, "{path}: {}", response.body);
        if response.body.to_string().contains(&marker) {
            paths.push(path);
        }
    }
    paths
}

async fn get_target(scenario: &Scenario, viewer: &ApiClient, target_type: &str) -> Value {
    let body = viewer
        .get(scenario.build_target_path(target_type))
        .await
        .expect_success();
    body.pointer("/items/0").unwrap_or(&body).clone()
}

#[tokio::test]
async fn content_is_absent_from_every_route_while_it_is_hidden() {
    let scenario = Scenario::create().await;
    scenario.app.run_pending_tasks().await.unwrap();

    let mut leaks = Vec::new();
    for target_type in TARGET_TYPES {
        let visible_paths = find_paths_showing(&scenario, target_type).await;
        assert!(visible_paths.contains(&scenario.build_target_path(target_type)));

        let report = scenario.hide_target(target_type).await;
        for path in find_paths_showing(&scenario, target_type).await {
            leaks.push((target_type, path));
        }

        scenario.decide_report(&report, "undo").await;
        assert_eq!(
            find_paths_showing(&scenario, target_type).await,
            visible_paths
        );
    }
    assert!(leaks.is_empty(), "hidden content is shown by {leaks:?}");
}

#[tokio::test]
async fn author_sees_their_content_marked_as_hidden() {
    let scenario = Scenario::create().await;

    for target_type in TARGET_TYPES {
        scenario.hide_target(target_type).await;

        let target = get_target(&scenario, &scenario.author, target_type).await;
        assert_eq!(target["hidden"], true, "{target_type}");
    }
}

#[tokio::test]
async fn moderator_can_open_hidden_content_other_than_a_message() {
    let scenario = Scenario::create().await;

    for target_type in TARGET_TYPES.into_iter().filter(|&name| name != "message") {
        scenario.hide_target(target_type).await;

        let target = get_target(&scenario, &scenario.moderator, target_type).await;
        assert_eq!(target["hidden"], true, "{target_type}");
    }
}

#[tokio::test]
async fn hidden_content_leaves_its_counter() {
    let scenario = Scenario::create().await;
    let Scenario { viewer, ids, .. } = &scenario;

    for (target_type, path, field_name) in [
        (
            "comment",
            format!("/posts/{}", ids["viewer_post"]),
            "commentCount",
        ),
        ("comment", "/me/unread-counts".to_owned(), "notifications"),
        (
            "reply",
            format!("/forum/threads/{}", ids["viewer_thread"]),
            "replyCount",
        ),
        (
            "job",
            format!("/companies/{}", ids["company"]),
            "openJobCount",
        ),
        (
            "profile",
            format!("/profiles/{}", viewer.id),
            "connectionCount",
        ),
        ("message", "/me/unread-counts".to_owned(), "messages"),
    ] {
        let get_count = async || viewer.get(&path).await.body[field_name].as_i64().unwrap();
        let expected_count = get_count().await - 1;

        let report = scenario.hide_target(target_type).await;

        assert_eq!(get_count().await, expected_count, "{field_name}");
        scenario.decide_report(&report, "undo").await;
    }
}

#[tokio::test]
async fn hidden_thread_leaves_its_categorys_count() {
    let scenario = Scenario::create().await;

    scenario.hide_target("thread").await;

    let page = scenario
        .viewer
        .get("/forum/categories")
        .await
        .expect_success();
    let category = page
        .get_items()
        .iter()
        .find(|item| item["category"] == "upstream");
    assert_eq!(category.unwrap()["threadCount"], 1);
}

#[tokio::test]
async fn images_of_hidden_content_return_404() {
    let scenario = Scenario::create().await;

    for (target_type, url) in [
        ("post", &scenario.post_image_url),
        ("message", &scenario.chat_image_url),
    ] {
        assert_eq!(scenario.viewer.get(url).await.status, 200);

        scenario.hide_target(target_type).await;

        for path in [url.clone(), format!("{url}/thumbnail")] {
            scenario
                .viewer
                .get(path)
                .await
                .expect_error(404, "not_found");
        }
    }
}

#[tokio::test]
async fn every_read_route_under_a_hidden_record_returns_404() {
    let scenario = Scenario::create().await;
    let mut operations = list_operations();
    operations.retain(Operation::is_read_by_id);

    for target_type in ["post", "thread", "project", "job", "company", "profile"] {
        scenario.hide_target(target_type).await;

        let paths = operations
            .iter()
            .map(|operation| operation.build_path(&scenario.ids[target_type]))
            .filter(|path| path.starts_with(&scenario.build_target_path(target_type)));
        for path in paths {
            assert_eq!(scenario.viewer.get(&path).await.status, 404, "{path}");
        }
    }
}

#[tokio::test]
async fn hidden_post_cannot_be_commented_on_or_liked() {
    let scenario = Scenario::create().await;
    let member = scenario.app.create_member().await;
    let path = scenario.build_target_path("post");

    scenario.hide_target("post").await;

    for response in [
        member
            .post(format!("{path}/comments"), json!({ "text": "Hi" }))
            .await,
        member.put(format!("{path}/like"), json!({})).await,
    ] {
        response.expect_error(404, "not_found");
    }
}

#[tokio::test]
async fn hidden_content_cannot_be_joined_saved_or_followed() {
    let scenario = Scenario::create().await;
    let member = scenario.app.create_member().await;

    for (target_type, action) in [
        ("project", "membership"),
        ("job", "save"),
        ("company", "follow"),
        ("profile", "follow"),
    ] {
        scenario.hide_target(target_type).await;

        let path = format!("{}/{action}", scenario.build_target_path(target_type));
        member
            .put(path, json!({}))
            .await
            .expect_error(404, "not_found");
    }
}

#[tokio::test]
async fn hidden_content_cannot_be_reported() {
    let scenario = Scenario::create().await;

    for target_type in TARGET_TYPES {
        scenario.hide_target(target_type).await;

        report_content(
            &scenario.viewer,
            target_type,
            &scenario.ids[target_type],
            "Spam",
        )
        .await
        .expect_error(404, "not_found");
    }
}
