use crewgrid_dev::{
    moderation::{decide_report, report_content, suspend_member},
    network::{connect_members, request_connection},
    socket_client::SocketClient,
};
use serde_json::{Value, json};
use tokio::sync::OnceCell;

use crate::{
    applications::fixtures::{build_application_body, create_job},
    companies::fixtures::{create_company, create_premium_company, place_order},
    forum::{create_reply, create_thread},
    profiles::fixtures::{SECTION_NAMES, create_entry},
    projects::{create_project, join_project},
    support::*,
};

/// Creates the records that one operation refers to, so that its requests reach the queries.
/// `owner` owns each record, and `peer` applies to it, joins it or replies to it.
pub struct Records<'a> {
    app: &'a TestApp,
    owner: SignedInMember,
    peer: OnceCell<SignedInMember>,
    /// The first record of the path, which the other ids belong to.
    parent_id: OnceCell<String>,
}

fn get_id(record: &Value) -> String {
    record.get_str("id").to_owned()
}

impl<'a> Records<'a> {
    pub async fn create(app: &'a TestApp) -> Self {
        Self {
            app,
            owner: app.create_member().await,
            peer: OnceCell::new(),
            parent_id: OnceCell::new(),
        }
    }

    async fn get_peer(&self) -> &SignedInMember {
        self.peer.get_or_init(|| self.app.create_member()).await
    }

    pub async fn list_callers(&self, path: &str) -> Vec<ApiClient> {
        if path.starts_with("/moderation/") {
            return vec![self.app.create_moderator().await.client];
        }
        let members = [&self.owner; 3].into_iter().chain(self.peer.get());
        members.map(|member| member.client.clone()).collect()
    }

    /// Returns existing values for the input `name` of `path`, or none if it refers to no record.
    pub async fn create_values(&self, path: &str, name: &str) -> Vec<String> {
        let owner = &self.owner;
        let parent_id = self.parent_id.get().map_or("", String::as_str);
        let value = match name {
            "id" => {
                let (collection_path, _) = path.split_once("/{id}").unwrap();
                let ids = self
                    .create_records(collection_path.rsplit('/').next().unwrap())
                    .await;
                self.parent_id.set(ids[0].clone()).unwrap();
                return ids;
            }
            "userId" => self.create_related_member(path).await,
            "addresseeId" | "recipientId" | "memberId" | "targetId" => {
                self.get_peer().await.id.to_string()
            }
            "applicationIds" => {
                self.create_application(&self.app.create_member().await.client, parent_id)
                    .await
            }
            "authorId" => {
                create_post(owner, json!({})).await;
                owner.id.to_string()
            }
            "companyId" => create_company(owner).await,
            "noteId" => {
                create_record(
                    owner,
                    format!("/applications/{parent_id}/notes"),
                    json!({ "text": "Call" }),
                )
                .await
            }
            "projectId" => create_project(owner, json!({})).await,
            "replyId" => create_reply(self.get_peer().await, parent_id, "Two on, three off.").await,
            "bannerUrl" | "logoUrl" => upload_image(owner, "company_image").await,
            "cvUrl" => upload_cv(self.get_peer().await).await,
            "imageUrls" => upload_image(owner, "post_image").await,
            "photoUrl" => upload_image(owner, "avatar").await,
            "email" | "billingEmail" => return vec![owner.email.clone(), generate_email()],
            _ => return Vec::new(),
        };
        vec![value]
    }

    async fn create_records(&self, collection_name: &str) -> Vec<String> {
        let (owner, peer) = (&self.owner, self.get_peer().await);
        let id = match collection_name {
            "applications" => {
                self.create_application(peer, &self.create_jobs().await[0])
                    .await
            }
            "comments" => {
                self.create_comment(&create_post(owner, json!({})).await)
                    .await
            }
            "companies" => create_premium_company(self.app, owner).await,
            "connections" => {
                let pending = request_connection(peer, owner).await.expect_success();
                let accepted = connect_members(owner, &self.app.create_member().await).await;
                return vec![get_id(&pending), get_id(&accepted)];
            }
            "conversations" => {
                let id =
                    create_record(peer, "/conversations", json!({ "recipientId": owner.id })).await;
                let mut socket = SocketClient::connect(peer).await.unwrap();
                socket.send_message(&id, json!({ "text": "Hello" })).await;
                id
            }
            "cvs" => upload_cv(owner).await.replace("/media/", ""),
            "jobs" => return self.create_jobs().await,
            "media" => upload_image(owner, "post_image")
                .await
                .replace("/media/", ""),
            "plan-orders" => place_order(owner, &create_company(owner).await, 1).await,
            "posts" => {
                let image_url = upload_image(owner, "post_image").await;
                let id = create_post(owner, json!({ "imageUrls": [image_url] })).await;
                self.create_comment(&id).await;
                id
            }
            "projects" => {
                let id = create_project(owner, json!({})).await;
                join_project(peer, &id).await.expect_success();
                id
            }
            "replies" => create_reply(owner, &create_thread(peer, json!({})).await, "Yes.").await,
            "reports" => {
                let (open, actioned) = (self.create_report().await, self.create_report().await);
                let moderator = self.app.create_moderator().await;
                decide_report(&moderator, &actioned, "hide")
                    .await
                    .expect_success();
                return vec![get_id(&open), get_id(&actioned)];
            }
            "saved-searches" => {
                create_record(owner, "/me/saved-searches", json!({ "q": "turbine" })).await
            }
            "threads" => {
                let id = create_thread(owner, json!({})).await;
                create_reply(peer, &id, "Yes.").await;
                id
            }
            "verification-requests" => self.create_verification_request().await,
            name if SECTION_NAMES.contains(&name) => {
                get_id(&create_entry(owner, name, json!({})).await)
            }
            name => panic!("create_records has no case for the collection {name}"),
        };
        vec![id]
    }

    async fn create_related_member(&self, path: &str) -> String {
        let peer = self.get_peer().await;
        connect_members(&self.owner, peer).await;
        if path.starts_with("/moderation/suspensions/") {
            let moderator = self.app.create_moderator().await;
            suspend_member(&moderator, peer, "Spam")
                .await
                .expect_success();
        }
        peer.id.to_string()
    }

    /// Returns an open job that has an applicant, a draft and a closed job, of a premium company.
    async fn create_jobs(&self) -> Vec<String> {
        let company_id = create_premium_company(self.app, &self.owner).await;
        let mut ids = Vec::new();
        for status in ["open", "draft", "open"] {
            ids.push(create_job(&self.owner, &company_id, json!({ "status": status })).await);
        }
        self.create_application(&self.app.create_member().await.client, &ids[0])
            .await;
        self.owner
            .patch(format!("/jobs/{}", ids[2]), json!({ "status": "closed" }))
            .await
            .expect_success();
        ids
    }

    async fn create_application(&self, applicant: &ApiClient, job_id: &str) -> String {
        let body = build_application_body(applicant).await;
        create_record(applicant, format!("/jobs/{job_id}/applications"), body).await
    }

    async fn create_comment(&self, post_id: &str) -> String {
        create_record(
            &self.owner,
            format!("/posts/{post_id}/comments"),
            json!({ "text": "Agreed." }),
        )
        .await
    }

    async fn create_report(&self) -> Value {
        let post_id = create_post(&self.owner, json!({})).await;
        report_content(self.get_peer().await, "post", &post_id, "Spam")
            .await
            .expect_success()
    }

    async fn create_verification_request(&self) -> String {
        let path = format!(
            "/companies/{}/verification-requests",
            create_company(&self.owner).await
        );
        let evidence =
            json!({ "website": "https://nordhav.example", "registrationNumber": "HRB 1" });
        create_record(&self.owner, path, evidence).await
    }
}
