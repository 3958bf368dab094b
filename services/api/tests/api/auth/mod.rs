mod credentials;
mod magic_link;
mod sign_in;
mod sign_up;

use serde_json::json;

use crate::support::*;

async fn register(app: &TestApp, email: &str) -> ApiResponse {
    app.client
        .post(
            "/auth/register",
            json!({ "email": email, "password": PASSWORD }),
        )
        .await
}

async fn sign_in(app: &TestApp, email: &str, password: &str) -> ApiResponse {
    app.client
        .post(
            "/auth/login",
            json!({ "email": email, "password": password }),
        )
        .await
}

#[track_caller]
fn create_session_client(app: &TestApp, session_response: ApiResponse) -> ApiClient {
    app.client
        .with_token(session_response.expect_success().get_str("accessToken"))
}
