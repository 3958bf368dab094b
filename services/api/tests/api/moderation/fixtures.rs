use std::collections::HashMap;

pub use crewgrid_dev::moderation::{decide_report, report_content, suspend_member};
use crewgrid_dev::{network::connect_members, socket_client::SocketClient};
use serde_json::{Value, json};

use crate::{
    applications::fixtures::build_application_body,
    companies::fixtures::create_company_with,
    forum::{create_reply, create_thread},
    jobs::fixtures::{create_job, save_job},
    projects::{create_project, join_project},
    support::*,
};

pub const TARGET_TYPES: [&str; 9] = [
    "post", "comment", "thread", "reply", "project", "job", "company", "profile", "message",
];
pub const AUTHOR_NAME: &str = "Zephyrine Quillfeather";

/// A word that occurs only in the author's content of `target_type`.
pub fn build_marker(target_type: &str) -> String {
    format!("marked{target_type}")
}

/// An author with content of every reportable type, and a viewer who has interacted with it all.
pub struct Scenario {
    pub app: TestApp,
    pub author: SignedInMember,
    pub viewer: SignedInMember,
    pub moderator: SignedInMember,
    /// By target type, and `viewer_post`, `viewer_thread`, `application` and `conversation`.
    pub ids: HashMap<&'static str, String>,
    pub post_image_url: String,
    pub chat_image_url: String,
}

impl Scenario {
    pub async fn create() -> Self {
        let app = spawn_app().await;
        let profile = json!({ "name": AUTHOR_NAME, "headline": build_marker("profile") });
        let author = app.create_member_with(profile).await;
        let mut scenario = Self {
            viewer: app.create_member().await,
            moderator: app.create_moderator().await,
            ids: HashMap::from([("profile", author.id.to_string())]),
            post_image_url: upload_image(&author, "post_image").await,
            chat_image_url: upload_image(&author, "chat_image").await,
            author,
            app,
        };
        connect_members(&scenario.viewer, &scenario.author).await;
        scenario.create_project_and_posts().await;
        scenario.create_threads().await;
        scenario.create_company_and_job().await;
        scenario.create_conversation().await;
        scenario
    }

    /// Has the viewer report the author's content, and returns the report.
    pub async fn report_target(&self, target_type: &str) -> Value {
        report_content(&self.viewer, target_type, &self.ids[target_type], "Spam")
            .await
            .expect_success()
    }

    /// Returns the report on which the moderator acted.
    pub async fn hide_target(&self, target_type: &str) -> Value {
        let report = self.report_target(target_type).await;
        self.decide_report(&report, "hide").await;
        report
    }

    pub async fn decide_report(&self, report: &Value, decision: &str) -> Value {
        decide_report(&self.moderator, report, decision)
            .await
            .expect_success()
    }

    pub async fn list_cases(&self, status: &str) -> Vec<Value> {
        collect_pages(
            &self.moderator,
            &format!("/moderation/reports?status={status}&limit=4"),
        )
        .await
    }

    pub async fn list_actions(&self) -> Value {
        self.moderator
            .get("/moderation/actions")
            .await
            .expect_success()
    }

    /// Returns the API path that shows the target: its own, or that of the list that holds it.
    pub fn build_target_path(&self, target_type: &str) -> String {
        let id = &self.ids[target_type];
        match target_type {
            "comment" => format!("/posts/{}/comments", self.ids["viewer_post"]),
            "reply" => format!("/forum/threads/{}/replies", self.ids["viewer_thread"]),
            "message" => format!("/conversations/{}/messages", self.ids["conversation"]),
            "thread" => format!("/forum/threads/{id}"),
            "company" => format!("/companies/{id}"),
            _ => format!("/{target_type}s/{id}"),
        }
    }

    async fn create_project_and_posts(&mut self) {
        let project_id =
            create_project(&self.author, json!({ "title": build_marker("project") })).await;
        join_project(&self.viewer, &project_id)
            .await
            .expect_success();
        let post = json!({ "text": build_marker("post"), "imageUrls": [self.post_image_url], "projectId": project_id });
        let viewer_post_id = create_post(&self.viewer, json!({})).await;
        let comments_path = format!("/posts/{viewer_post_id}/comments");
        let comment = json!({ "text": build_marker("comment") });
        self.ids.extend([
            ("project", project_id),
            ("post", create_post(&self.author, post).await),
            (
                "comment",
                create_record(&self.author, comments_path, comment).await,
            ),
            ("viewer_post", viewer_post_id),
        ]);
    }

    async fn create_threads(&mut self) {
        let viewer_thread_id = create_thread(&self.viewer, json!({})).await;
        let reply_id = create_reply(&self.author, &viewer_thread_id, &build_marker("reply")).await;
        let answer_path = format!("/forum/threads/{viewer_thread_id}/answer");
        self.viewer
            .put(answer_path, json!({ "replyId": reply_id }))
            .await
            .expect_success();
        let thread = json!({ "title": build_marker("thread") });
        self.ids.extend([
            ("thread", create_thread(&self.author, thread).await),
            ("reply", reply_id),
            ("viewer_thread", viewer_thread_id),
        ]);
    }

    async fn create_company_and_job(&mut self) {
        let company_id =
            create_company_with(&self.author, json!({ "name": build_marker("company") })).await;
        self.viewer
            .put(format!("/companies/{company_id}/follow"), json!({}))
            .await
            .expect_success();
        let job_id = create_job(
            &self.author,
            &company_id,
            json!({ "title": build_marker("job") }),
        )
        .await;
        save_job(&self.viewer, &job_id).await.expect_success();
        let body = build_application_body(&self.viewer).await;
        let application_id =
            create_record(&self.viewer, format!("/jobs/{job_id}/applications"), body).await;
        self.ids.extend([
            ("company", company_id),
            ("job", job_id),
            ("application", application_id),
        ]);
    }

    async fn create_conversation(&mut self) {
        let body = json!({ "recipientId": self.viewer.id });
        let conversation_id = create_record(&self.author, "/conversations", body).await;
        let mut socket = SocketClient::connect(&self.author).await.unwrap();
        let content = json!({ "text": build_marker("message"), "imageUrl": self.chat_image_url });
        let message = socket.send_message(&conversation_id, content).await;
        socket.close().await;
        self.ids.extend([
            ("message", message.get_str("id").to_owned()),
            ("conversation", conversation_id),
        ]);
    }
}
