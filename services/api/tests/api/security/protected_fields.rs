use serde_json::{Value, json};

use super::operations::{DOCUMENT, list_operations};
use crate::{profiles::fixtures::assert_has_fields, support::*};

const PROTECTED_FIELDS: [&str; 7] = [
    "role",
    "plan",
    "planExpiresAt",
    "verified",
    "hidden",
    "emailConfirmed",
    "completeness",
];

/// Returns the property names of every schema under `node`, following references.
fn list_property_names(node: &Value) -> Vec<String> {
    if let Some(reference) = node["$ref"].as_str() {
        return list_property_names(DOCUMENT.pointer(reference.trim_start_matches('#')).unwrap());
    }
    let children: Vec<&Value> = match node {
        Value::Object(fields) => fields.values().collect(),
        Value::Array(items) => items.iter().collect(),
        _ => Vec::new(),
    };
    let properties = node["properties"].as_object().into_iter().flatten();
    properties
        .map(|(name, _)| name.clone())
        .chain(children.into_iter().flat_map(list_property_names))
        .collect()
}

/// Creates a record from `body`, updates it with the same body, and returns the result.
async fn create_and_update(path: &str, body: Value) -> Value {
    let app = spawn_app().await;
    let member = app.create_member().await;
    let record = member.post(path, body.clone()).await.expect_success();
    let record_path = format!("{path}/{}", record.get_str("id"));
    member.patch(record_path, body).await.expect_success()
}

#[test]
fn no_request_schema_has_a_protected_field_or_a_counter() {
    for operation in list_operations() {
        let Some(request_body) = operation.definition.get("requestBody") else {
            continue;
        };
        let field_names = list_property_names(request_body);
        assert!(!field_names.is_empty(), "{}", operation.format_name());

        for name in field_names {
            let is_protected = PROTECTED_FIELDS.contains(&name.as_str()) || name.ends_with("Count");
            assert!(!is_protected, "{} accepts {name}", operation.format_name());
        }
    }
}

#[tokio::test]
async fn sign_up_ignores_role() {
    let app = spawn_app().await;
    let body = json!({ "email": generate_email(), "password": PASSWORD, "role": "moderator" });

    let session = app
        .client
        .post("/auth/register", body)
        .await
        .expect_success();

    assert_eq!(session["user"]["role"], "member");
}

#[tokio::test]
async fn profile_bodies_ignore_role() {
    let app = spawn_app().await;
    let body = json!({ "role": "moderator" });

    let member = app.create_member_with(body.clone()).await;
    member.patch("/me/profile", body).await.expect_success();

    assert_eq!(member.get("/me").await.expect_success()["role"], "member");
}

#[tokio::test]
async fn company_bodies_ignore_plan_verification_and_counters() {
    let body = json!({
        "name": "Nordhav Wind", "plan": "premium", "planExpiresAt": "2099-01-01T00:00:00Z",
        "verified": true, "followerCount": 9,
    });

    let company = create_and_update("/companies", body).await;

    assert_has_fields(
        &company,
        json!({ "plan": "free", "verified": false, "followerCount": 0 }),
    );
}

#[tokio::test]
async fn post_bodies_ignore_counters() {
    let body = json!({ "text": "Hi", "category": "upstream", "likeCount": 9, "commentCount": 9 });

    let post = create_and_update("/posts", body).await;

    assert_has_fields(&post, json!({ "likeCount": 0, "commentCount": 0 }));
}

#[tokio::test]
async fn thread_bodies_ignore_counters() {
    let body = json!({ "title": "Hi", "body": "Hi", "category": "upstream", "replyCount": 9 });

    assert_eq!(
        create_and_update("/forum/threads", body).await["replyCount"],
        0
    );
}
