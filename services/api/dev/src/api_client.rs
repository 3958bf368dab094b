use reqwest::{
    Method, RequestBuilder,
    header::HeaderMap,
    multipart::{Form, Part},
};
use serde_json::Value;

/// Calls the API as one user. It panics on a transport error.
#[derive(Clone)]
pub struct ApiClient {
    http_client: reqwest::Client,
    pub api_url: String,
    pub access_token: Option<String>,
}

pub struct ApiResponse {
    pub status: u16,
    pub headers: HeaderMap,
    pub bytes: Vec<u8>,
    /// `Value::Null` if the body is not JSON.
    pub body: Value,
}

impl ApiClient {
    pub fn new(api_url: &str) -> Self {
        // Loading the system's root certificates is slow, and the server speaks plain HTTP.
        let http_client = reqwest::Client::builder()
            .tls_certs_only([])
            .no_proxy()
            .build()
            .expect("the client options are valid");
        Self {
            http_client,
            api_url: api_url.to_owned(),
            access_token: None,
        }
    }

    pub fn with_token(&self, access_token: &str) -> Self {
        Self {
            access_token: Some(access_token.to_owned()),
            ..self.clone()
        }
    }

    pub async fn get(&self, path: impl AsRef<str>) -> ApiResponse {
        send_request(self.build_request(Method::GET, path)).await
    }

    pub async fn post(&self, path: impl AsRef<str>, body: Value) -> ApiResponse {
        send_request(self.build_request(Method::POST, path).json(&body)).await
    }

    pub async fn post_with_key(
        &self,
        path: impl AsRef<str>,
        idempotency_key: impl ToString,
        body: Value,
    ) -> ApiResponse {
        let request = self
            .build_request(Method::POST, path)
            .header("Idempotency-Key", idempotency_key.to_string());
        send_request(request.json(&body)).await
    }

    pub async fn put(&self, path: impl AsRef<str>, body: Value) -> ApiResponse {
        send_request(self.build_request(Method::PUT, path).json(&body)).await
    }

    pub async fn patch(&self, path: impl AsRef<str>, body: Value) -> ApiResponse {
        send_request(self.build_request(Method::PATCH, path).json(&body)).await
    }

    pub async fn delete(&self, path: impl AsRef<str>) -> ApiResponse {
        send_request(self.build_request(Method::DELETE, path)).await
    }

    pub async fn upload_file(
        &self,
        purpose: &str,
        file_name: &str,
        content: Vec<u8>,
    ) -> ApiResponse {
        let form = Form::new()
            .text("purpose", purpose.to_owned())
            .part("file", Part::bytes(content).file_name(file_name.to_owned()));
        send_request(self.build_request(Method::POST, "/media").multipart(form)).await
    }

    pub fn build_request(&self, method: Method, path: impl AsRef<str>) -> RequestBuilder {
        let request = self
            .http_client
            .request(method, format!("{}{}", self.api_url, path.as_ref()));
        match &self.access_token {
            Some(access_token) => request.bearer_auth(access_token),
            None => request,
        }
    }
}

pub async fn send_request(request: RequestBuilder) -> ApiResponse {
    let response = request.send().await.expect("the request failed");
    let status = response.status().as_u16();
    let headers = response.headers().clone();
    let bytes = response
        .bytes()
        .await
        .expect("the response body is incomplete")
        .to_vec();
    let body = serde_json::from_slice(&bytes).unwrap_or_default();
    ApiResponse {
        status,
        headers,
        bytes,
        body,
    }
}

impl ApiResponse {
    /// Asserts a 2xx status and returns the body.
    #[track_caller]
    pub fn expect_success(self) -> Value {
        assert!(
            (200..300).contains(&self.status),
            "expected a 2xx status, got {}: {}",
            self.status,
            self.body
        );
        self.body
    }

    /// Asserts the status and the error code, and returns the error's message.
    #[track_caller]
    pub fn expect_error(&self, expected_status: u16, expected_code: &str) -> &str {
        let actual = (self.status, self.body["error"]["code"].as_str());
        assert_eq!(
            actual,
            (expected_status, Some(expected_code)),
            "body: {}",
            self.body
        );
        self.body["error"].get_str("message")
    }

    /// Asserts a 422 with an error on `field_name`, and returns that field's message.
    #[track_caller]
    pub fn expect_field_error(&self, field_name: &str) -> &str {
        self.expect_error(422, "validation_failed");
        self.body["error"]["details"]["fields"].get_str(field_name)
    }
}

/// Accessors that panic with the whole value when it has another shape.
pub trait JsonExt {
    fn get_str(&self, field_name: &str) -> &str;
    /// Returns the `items` of a page.
    fn get_items(&self) -> &[Value];
    /// Returns the string field `field_name` of each item of a page.
    fn collect_field(&self, field_name: &str) -> Vec<&str> {
        self.get_items()
            .iter()
            .map(|item| item.get_str(field_name))
            .collect()
    }
}

impl JsonExt for Value {
    #[track_caller]
    fn get_str(&self, field_name: &str) -> &str {
        match &self[field_name] {
            Value::String(text) => text,
            _ => panic!("expected a string field {field_name} in {self}"),
        }
    }

    #[track_caller]
    fn get_items(&self) -> &[Value] {
        match &self["items"] {
            Value::Array(items) => items,
            _ => panic!("expected a page, got {self}"),
        }
    }
}
