use crewgrid_dev::network::{block_member, connect_members};
use reqwest::Method;
use serde_json::json;

use crate::support::*;

/// The records of an author, each of which a block hides from the viewer.
struct AuthorRecords {
    user_id: String,
    connection_id: String,
    post_id: String,
    thread_id: String,
    project_id: String,
}

/// Returns a viewer who was connected to an author until one of them blocked the other.
async fn create_blocked_author(
    app: &TestApp,
    is_viewer_the_blocker: bool,
) -> (SignedInMember, AuthorRecords) {
    let (viewer, author) = (app.create_member().await, app.create_member().await);
    let thread = json!({ "category": "upstream", "title": "Gas lift", "body": "Which valve?" });
    let project = json!({ "category": "upstream", "title": "Flare study", "description": "A survey.", "status": "active" });
    let records = AuthorRecords {
        user_id: author.id.to_string(),
        connection_id: connect_members(&viewer, &author)
            .await
            .get_str("id")
            .to_owned(),
        post_id: create_post(&author, json!({})).await,
        thread_id: create_record(&author, "/forum/threads", thread).await,
        project_id: create_record(&author, "/projects", project).await,
    };
    let (blocker, blocked) = if is_viewer_the_blocker {
        (&viewer, &author)
    } else {
        (&author, &viewer)
    };
    block_member(blocker, blocked).await.expect_success();
    (viewer, records)
}

#[tokio::test]
async fn every_route_to_the_other_members_records_returns_404() {
    let app = spawn_app().await;
    for is_viewer_the_blocker in [true, false] {
        let (viewer, records) = create_blocked_author(&app, is_viewer_the_blocker).await;
        let AuthorRecords {
            user_id,
            connection_id,
            post_id,
            thread_id,
            project_id,
        } = records;
        let body = json!({ "addresseeId": user_id, "text": "Hi", "body": "Hi" });

        for (method, path) in [
            (Method::GET, format!("/profiles/{user_id}")),
            (
                Method::GET,
                format!("/profiles/{user_id}/mutual-connections"),
            ),
            (Method::PUT, format!("/profiles/{user_id}/follow")),
            (Method::POST, "/connections".to_owned()),
            (Method::POST, format!("/connections/{connection_id}/accept")),
            (Method::GET, format!("/posts/{post_id}")),
            (Method::PUT, format!("/posts/{post_id}/like")),
            (Method::POST, format!("/posts/{post_id}/comments")),
            (Method::GET, format!("/forum/threads/{thread_id}")),
            (Method::POST, format!("/forum/threads/{thread_id}/replies")),
            (Method::GET, format!("/projects/{project_id}")),
            (Method::PUT, format!("/projects/{project_id}/membership")),
        ] {
            let response =
                send_request(viewer.build_request(method.clone(), &path).json(&body)).await;
            assert_eq!(response.status, 404, "{method} {path}");
        }
    }
}

#[tokio::test]
async fn no_list_mentions_the_other_member() {
    let app = spawn_app().await;
    for is_viewer_the_blocker in [true, false] {
        let (viewer, records) = create_blocked_author(&app, is_viewer_the_blocker).await;

        for path in [
            "/connections",
            "/me/followers",
            "/me/following",
            "/search/people",
            "/search/people?q=morgan",
            "/suggestions",
            "/feed",
            &format!("/posts?authorId={}", records.user_id),
            "/forum/threads?category=upstream",
            "/projects",
            "/notifications",
        ] {
            let page = viewer.get(path).await.expect_success();
            assert!(
                !page.to_string().contains(&records.user_id),
                "{path}: {page}"
            );
        }
    }
}

#[tokio::test]
async fn conversation_with_the_other_member_returns_403() {
    let app = spawn_app().await;
    for is_viewer_the_blocker in [true, false] {
        let (viewer, records) = create_blocked_author(&app, is_viewer_the_blocker).await;

        let response = viewer
            .post("/conversations", json!({ "recipientId": records.user_id }))
            .await;

        response.expect_error(403, "not_allowed");
    }
}
