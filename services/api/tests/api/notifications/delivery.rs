use std::sync::{
    Arc,
    atomic::{AtomicBool, Ordering},
};

use async_trait::async_trait;
use crewgrid_api::gateways::{Mail, Mailer};

use super::*;
use crate::{applications::fixtures::Hiring, companies::fixtures::add_admin};

async fn set_comment_preference(member: &ApiClient, push: bool, mail: bool) {
    let preference = json!({ "topic": "comments", "push": push, "mail": mail });
    member
        .patch("/me/notification-preferences", preference)
        .await
        .expect_success();
}

#[tokio::test]
async fn mail_is_on_by_default_only_for_work_related_topics() {
    let app = spawn_app().await;

    let preferences = app
        .create_member()
        .await
        .get("/me/notification-preferences")
        .await
        .expect_success();

    let mailed_topics: Vec<_> = preferences
        .get_items()
        .iter()
        .filter(|preference| preference["mail"] == true)
        .map(|preference| preference.get_str("topic"))
        .collect();
    assert_eq!(
        mailed_topics,
        [
            "applications",
            "job_alerts",
            "certifications",
            "company_admin"
        ]
    );
}

#[tokio::test]
async fn no_task_is_enqueued_for_a_member_without_a_device() {
    let app = spawn_app().await;

    comment_on_post(&app.create_member().await, &app.create_member().await).await;

    assert_eq!(app.count_rows("graphile_worker.jobs").await, 0);
}

#[tokio::test]
async fn disabled_topic_is_listed_but_not_pushed() {
    let app = spawn_app().await;
    let author = app.create_member().await;
    register_device(&author).await;
    set_comment_preference(&author, false, false).await;

    comment_on_post(&app.create_member().await, &author).await;

    assert!(app.list_pushes(&author).await.is_empty());
    assert_eq!(list_texts(&author).await.len(), 1);
}

#[tokio::test]
async fn enabled_mail_links_the_subject_and_the_preferences() {
    let app = spawn_app().await;
    let author = app.create_member().await;
    set_comment_preference(&author, true, true).await;

    let comment = comment_on_post(&app.create_member().await, &author).await;

    let mail = &app.list_mails(&author.email).await[0];
    for path in [
        &format!("/posts/{}", comment.get_str("postId")),
        "/settings/notifications",
    ] {
        assert!(
            mail.text.contains(&app.state.config.build_app_link(path)),
            "{}",
            mail.text
        );
    }
}

#[tokio::test]
async fn suspended_member_gets_no_mail() {
    let hiring = Hiring::create_free().await;
    add_admin(&hiring.app, &hiring.admin, &hiring.company_id).await;
    insert_suspension(&hiring.app, &hiring.admin).await;

    hiring.create_applicant().await;

    assert!(hiring.app.list_mails(&hiring.admin.email).await.is_empty());
}

#[tokio::test]
async fn comment_that_is_deleted_before_delivery_is_not_pushed() {
    let app = spawn_app().await;
    let (author, commenter) = (app.create_member().await, app.create_member().await);
    register_device(&author).await;
    let comment = comment_on_post(&commenter, &author).await;

    commenter
        .delete(format!("/comments/{}", comment.get_str("id")))
        .await
        .expect_success();

    assert!(app.list_pushes(&author).await.is_empty());
}

struct UnreliableMailer {
    inner: Arc<dyn Mailer>,
    is_available: Arc<AtomicBool>,
}

#[async_trait]
impl Mailer for UnreliableMailer {
    async fn send(&self, mail: Mail) -> anyhow::Result<()> {
        anyhow::ensure!(
            self.is_available.load(Ordering::SeqCst),
            "connection refused"
        );
        self.inner.send(mail).await
    }
}

#[tokio::test]
async fn mail_is_delivered_after_an_outage_without_repeating_the_push() {
    let is_available = Arc::new(AtomicBool::new(false));
    let app = spawn_app_with(async |_, gateways| {
        gateways.mailer = Arc::new(UnreliableMailer {
            inner: gateways.mailer.clone(),
            is_available: is_available.clone(),
        });
    })
    .await;
    let author = app.create_member().await;
    register_device(&author).await;
    set_comment_preference(&author, true, true).await;
    comment_on_post(&app.create_member().await, &author).await;
    assert!(app.list_mails(&author.email).await.is_empty());

    is_available.store(true, Ordering::SeqCst);
    app.retry_failed_tasks().await;

    assert_eq!(app.list_mails(&author.email).await.len(), 1);
    assert_eq!(app.list_pushes(&author).await.len(), 1);
}
