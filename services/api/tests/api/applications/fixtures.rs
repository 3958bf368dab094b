use serde_json::{Value, json};

pub use crate::jobs::fixtures::{build_job_body, create_job};
use crate::{
    companies::fixtures::{buy_premium, create_company},
    support::*,
};

/// A company with one open job, which requires BOSIET and the OEUK medical.
pub struct Hiring {
    pub app: TestApp,
    pub admin: SignedInMember,
    pub company_id: String,
    pub job_id: String,
}

pub struct TestApplicant {
    pub member: SignedInMember,
    pub application_id: String,
    pub cv_url: String,
}

impl Hiring {
    pub async fn create_free() -> Self {
        let app = spawn_app().await;
        let admin = app.create_member().await;
        let company_id = create_company(&admin).await;
        let requirements =
            json!([{ "acceptedIds": ["opito-bosiet"] }, { "acceptedIds": ["oeuk-medical"] }]);
        let job_id = create_job(&admin, &company_id, json!({ "requirements": requirements })).await;
        Self {
            app,
            admin,
            company_id,
            job_id,
        }
    }

    /// The plan runs for one month.
    pub async fn create_premium() -> Self {
        let hiring = Self::create_free().await;
        buy_premium(&hiring.app, &hiring.admin, &hiring.company_id, 1).await;
        hiring
    }

    /// Returns the path of the job's applications, followed by `suffix`.
    pub fn build_path(&self, suffix: &str) -> String {
        format!("/jobs/{}/applications{suffix}", self.job_id)
    }

    pub async fn send_application(&self, member: &ApiClient) -> ApiResponse {
        member
            .post(self.build_path(""), build_application_body(member).await)
            .await
    }

    pub async fn create_applicant(&self) -> TestApplicant {
        self.create_applicant_with(json!({}), &[]).await
    }

    /// `profile` holds fields of `PATCH /me/profile`. Each certification is valid until 2099.
    pub async fn create_applicant_with(
        &self,
        profile: Value,
        certification_names: &[&str],
    ) -> TestApplicant {
        let member = self.app.create_member().await;
        member.patch("/me/profile", profile).await.expect_success();
        for name in certification_names {
            let body = json!({ "name": name, "issuer": "Issuer", "issueDate": "2020", "expiryDate": "2099" });
            member
                .post("/me/certifications", body)
                .await
                .expect_success();
        }
        self.app.advance_clock(chrono::TimeDelta::seconds(1));
        self.apply_as(member).await
    }

    pub async fn apply_as(&self, member: SignedInMember) -> TestApplicant {
        let application = self.send_application(&member).await.expect_success();
        TestApplicant {
            member,
            application_id: application.get_str("id").to_owned(),
            cv_url: application.get_str("cvUrl").to_owned(),
        }
    }

    pub async fn list_applicants(&self, query: &str) -> Value {
        self.admin
            .get(self.build_path(&format!("?{query}")))
            .await
            .expect_success()
    }

    pub async fn set_status(&self, applicant: &TestApplicant, status: &str) -> ApiResponse {
        self.admin
            .patch(applicant.build_path(""), json!({ "status": status }))
            .await
    }

    pub async fn close_job(&self) {
        let path = format!("/jobs/{}", self.job_id);
        self.admin
            .patch(path, json!({ "status": "closed" }))
            .await
            .expect_success();
    }
}

impl TestApplicant {
    /// Returns the path of the application, followed by `suffix`.
    pub fn build_path(&self, suffix: &str) -> String {
        format!("/applications/{}{suffix}", self.application_id)
    }

    pub async fn get_application_as(&self, viewer: &ApiClient) -> Value {
        viewer.get(self.build_path("")).await.expect_success()
    }

    pub async fn withdraw_application(&self) -> Value {
        self.member
            .post(self.build_path("/withdraw"), json!({}))
            .await
            .expect_success()
    }
}

pub async fn build_application_body(member: &ApiClient) -> Value {
    json!({ "cvUrl": upload_cv(member).await, "coverNote": "I can start in April." })
}
