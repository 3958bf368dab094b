use serde_json::{Value, json};
use uuid::Uuid;

use crate::{profiles::fixtures::assert_has_fields, support::*};

fn build_feedback(text: &str) -> Value {
    json!({ "kind": "bug", "text": text, "appVersion": "1.4.0" })
}

#[tokio::test]
async fn moderator_sees_feedback_with_its_sender_and_app_version() {
    let app = spawn_app().await;
    let (member, moderator) = (app.create_member().await, app.create_moderator().await);
    let feedback = build_feedback("Uploads stall.");

    member
        .post("/feedback", feedback.clone())
        .await
        .expect_success();

    let page = moderator.get("/moderation/feedback").await.expect_success();
    assert_has_fields(
        &page["items"][0],
        merge_json(feedback, json!({ "userId": member.id })),
    );
}

#[tokio::test]
async fn feedback_is_paged_newest_first() {
    let app = spawn_app().await;
    let moderator = app.create_moderator().await;
    for text in ["First", "Second", "Third"] {
        moderator
            .post("/feedback", build_feedback(text))
            .await
            .expect_success();
    }

    let items = collect_pages(&moderator, "/moderation/feedback?limit=2").await;

    let texts: Vec<_> = items.iter().map(|item| item.get_str("text")).collect();
    assert_eq!(texts, ["Third", "Second", "First"]);
}

#[tokio::test]
async fn repeated_idempotency_key_stores_one_record() {
    let app = spawn_app().await;
    let member = app.create_member().await;
    let key = Uuid::new_v4();

    for _ in 0..2 {
        member
            .post_with_key("/feedback", key, build_feedback("Hi"))
            .await
            .expect_success();
    }

    assert_eq!(app.count_rows("feedback").await, 1);
}

#[tokio::test]
async fn blank_or_overlong_text_returns_422() {
    let app = spawn_app().await;
    let member = app.create_member().await;

    for text in [" ".to_owned(), "a".repeat(4001)] {
        member
            .post("/feedback", build_feedback(&text))
            .await
            .expect_field_error("text");
    }
}
