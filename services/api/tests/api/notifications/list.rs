use chrono::TimeDelta;
use crewgrid_api::features::{
    notifications::{DeleteOldNotifications, NotificationEvent, Subject, create_notifications},
    posts::set_comment_hidden,
};
use crewgrid_dev::socket_client::SocketClient;
use uuid::Uuid;

use super::*;

async fn notify_member(
    app: &TestApp,
    recipient: &SignedInMember,
    actor_id: Option<Uuid>,
    event: NotificationEvent,
) {
    let mut connection = app.state.pool.acquire().await.unwrap();
    let created = create_notifications(
        &app.state,
        &mut connection,
        &[recipient.id],
        actor_id,
        event,
    )
    .await;
    created.unwrap().publish(&app.state);
}

#[tokio::test]
async fn comment_notifies_the_author_with_a_link_to_the_post() {
    let app = spawn_app().await;
    let author = app.create_member().await;

    let comment = comment_on_post(&create_named_member(&app, "Noor Al-Sayed").await, &author).await;

    let notification = &author.get("/notifications").await.body["items"][0];
    assert_eq!(notification["text"], "Noor Al-Sayed commented on your post");
    assert_eq!(notification["excerpt"], "Well done.");
    assert_eq!(
        notification["link"],
        format!("/posts/{}", comment.get_str("postId"))
    );
}

#[tokio::test]
async fn own_action_creates_no_notification() {
    let app = spawn_app().await;
    let author = app.create_member().await;

    comment_on_post(&author, &author).await;

    assert_eq!(app.count_rows("notifications").await, 0);
}

#[tokio::test]
async fn blocked_actor_creates_no_notification() {
    let app = spawn_app().await;
    let (recipient, actor) = (app.create_member().await, app.create_member().await);
    insert_block(&app, &recipient, &actor).await;

    notify_member(
        &app,
        &recipient,
        Some(actor.id),
        NotificationEvent::Followed,
    )
    .await;

    assert_eq!(app.count_rows("notifications").await, 0);
}

#[tokio::test]
async fn decision_of_a_blocked_moderator_arrives_without_an_actor() {
    let app = spawn_app().await;
    let (author, moderator) = (app.create_member().await, app.create_moderator().await);
    insert_block(&app, &author, &moderator).await;

    let event = NotificationEvent::ContentHidden {
        content: Subject::OwnProfile,
    };
    notify_member(&app, &author, Some(moderator.id), event).await;

    let notification = &author.get("/notifications").await.body["items"][0];
    assert_eq!(notification["text"], "A moderator hid your profile");
    assert_eq!(notification["actor"], Value::Null);
}

#[tokio::test]
async fn socket_receives_the_unread_count() {
    let app = spawn_app().await;
    let author = app.create_member().await;
    let mut socket = SocketClient::connect(&author).await.unwrap();

    comment_on_post(&app.create_member().await, &author).await;

    assert_eq!(socket.receive_frame("notification").await["count"], 1);
}

#[tokio::test]
async fn marking_read_leaves_notifications_after_until_unread() {
    let app = spawn_app().await;
    let (author, commenter) = (app.create_member().await, app.create_member().await);
    comment_on_post(&commenter, &author).await;
    let until = author.get("/notifications").await.body["items"][0]["createdAt"].take();
    comment_on_post(&commenter, &author).await;
    let mut socket = SocketClient::connect(&author).await.unwrap();

    author
        .post("/notifications/read", json!({ "until": until }))
        .await
        .expect_success();

    assert_eq!(socket.receive_frame("notification").await["count"], 1);
}

#[tokio::test]
async fn list_pages_newest_first() {
    let app = spawn_app().await;
    let author = app.create_member().await;
    for name in ["First", "Second", "Third"] {
        comment_on_post(&create_named_member(&app, name).await, &author).await;
    }

    let notifications = collect_pages(&author, "/notifications?limit=2").await;

    let names: Vec<_> = notifications
        .iter()
        .map(|item| item["actor"].get_str("name"))
        .collect();
    assert_eq!(names, ["Third", "Second", "First"]);
}

#[tokio::test]
async fn notification_about_a_hidden_comment_is_neither_listed_nor_counted() {
    let app = spawn_app().await;
    let author = app.create_member().await;
    let comment = comment_on_post(&app.create_member().await, &author).await;

    let mut connection = app.state.pool.acquire().await.unwrap();
    set_comment_hidden(
        &mut connection,
        comment.get_str("id").parse().unwrap(),
        true,
    )
    .await
    .unwrap();

    assert!(list_texts(&author).await.is_empty());
    assert_eq!(get_unread_count(&author).await, 0);
}

#[tokio::test]
async fn notification_from_a_suspended_actor_is_not_listed() {
    let app = spawn_app().await;
    let (followee, follower) = (app.create_member().await, app.create_member().await);
    follower
        .put(format!("/profiles/{}/follow", followee.id), json!({}))
        .await
        .expect_success();
    assert_eq!(list_texts(&followee).await.len(), 1);

    insert_suspension(&app, &follower).await;

    assert!(list_texts(&followee).await.is_empty());
}

#[tokio::test]
async fn notification_about_a_deleted_record_of_any_type_is_not_listed() {
    let app = spawn_app().await;
    let recipient = app.create_member().await;
    let subject_constructors = [
        Subject::Application,
        Subject::Certification,
        Subject::Comment,
        Subject::Company,
        Subject::Job,
        Subject::Message,
        Subject::OwnApplication,
        Subject::Post,
        Subject::PostLikes,
        Subject::Project,
        Subject::Reply,
        Subject::Report,
        Subject::Thread,
    ];

    for create_subject in subject_constructors {
        let content = create_subject(Uuid::new_v4());
        notify_member(
            &app,
            &recipient,
            None,
            NotificationEvent::ContentHidden { content },
        )
        .await;
    }

    assert!(list_texts(&recipient).await.is_empty());
}

#[tokio::test]
async fn notifications_are_deleted_after_180_days() {
    let app = spawn_app().await;
    let recipient = app.create_member().await;
    let event = NotificationEvent::ContentHidden {
        content: Subject::OwnProfile,
    };
    notify_member(&app, &recipient, None, event).await;
    app.advance_clock(TimeDelta::days(2));
    notify_member(&app, &recipient, None, event).await;
    app.advance_clock(TimeDelta::days(179));

    app.run_task(DeleteOldNotifications {}).await;

    assert_eq!(app.count_rows("notifications").await, 1);
}
