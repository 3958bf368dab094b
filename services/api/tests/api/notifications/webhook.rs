//! The production push gateway, against a webhook on loopback.

use std::{net::TcpListener, sync::Arc};

use actix_web::{App, HttpResponse, HttpServer, web};
use crewgrid_api::{database, gateways::WebhookPushGateway};
use parking_lot::Mutex;

use super::*;

#[derive(Default)]
struct Webhook {
    is_unavailable: bool,
    bodies: Vec<Value>,
}

async fn receive_push(webhook: web::Data<Mutex<Webhook>>, body: web::Json<Value>) -> HttpResponse {
    let mut webhook = webhook.lock();
    if webhook.is_unavailable {
        return HttpResponse::ServiceUnavailable().finish();
    }
    webhook.bodies.push(body.0);
    HttpResponse::NoContent().finish()
}

async fn spawn_app_with_webhook() -> (TestApp, web::Data<Mutex<Webhook>>) {
    let webhook = web::Data::new(Mutex::new(Webhook::default()));
    let listener = TcpListener::bind("127.0.0.1:0").unwrap();
    let url = format!("http://{}", listener.local_addr().unwrap())
        .parse()
        .unwrap();
    let shared_webhook = webhook.clone();
    let server = HttpServer::new(move || {
        App::new()
            .app_data(shared_webhook.clone())
            .default_service(web::to(receive_push))
    });
    tokio::spawn(
        server
            .workers(1)
            .disable_signals()
            // The gateway could otherwise reuse a connection just as its idle timeout closes it.
            .keep_alive(None)
            .listen(listener)
            .unwrap()
            .run(),
    );

    let app = spawn_app_with(async |config, gateways| {
        let pool = database::connect(&config.database).await.unwrap();
        gateways.push_gateway = Arc::new(WebhookPushGateway::new(pool, Some(url)).unwrap());
    })
    .await;
    (app, webhook)
}

async fn deliver_comment(app: &TestApp, author: &SignedInMember) -> Value {
    let comment = comment_on_post(&create_named_member(app, "Noor Al-Sayed").await, author).await;
    app.run_pending_tasks().await.unwrap();
    comment
}

#[tokio::test]
async fn webhook_receives_the_text_link_and_devices() {
    let (app, webhook) = spawn_app_with_webhook().await;
    let author = app.create_member().await;
    let device = register_device(&author).await;

    let comment = deliver_comment(&app, &author).await;

    let expected = json!({
        "userId": author.id,
        "title": "Noor Al-Sayed commented on your post",
        "body": "Well done.",
        "link": format!("/posts/{}", comment.get_str("postId")),
        "devices": [device],
    });
    assert_eq!(webhook.lock().bodies, [expected]);
}

#[tokio::test]
async fn sign_out_stops_pushes_to_the_device() {
    let (app, webhook) = spawn_app_with_webhook().await;
    let (followee, follower) = (app.create_member().await, app.create_member().await);
    register_device(&followee).await;
    follower
        .put(format!("/profiles/{}/follow", followee.id), json!({}))
        .await
        .expect_success();

    followee
        .post("/auth/logout", json!({}))
        .await
        .expect_success();
    app.run_pending_tasks().await.unwrap();

    assert!(webhook.lock().bodies.is_empty());
}

#[tokio::test]
async fn device_receives_only_the_pushes_of_the_member_who_registered_it_last() {
    let (app, webhook) = spawn_app_with_webhook().await;
    let (first_member, second_member) = (app.create_member().await, app.create_member().await);
    let device = register_device(&first_member).await;
    second_member
        .put("/me/push-token", device)
        .await
        .expect_success();

    deliver_comment(&app, &first_member).await;
    deliver_comment(&app, &second_member).await;

    let user_ids: Vec<_> = webhook
        .lock()
        .bodies
        .iter()
        .map(|body| body["userId"].clone())
        .collect();
    assert_eq!(user_ids, [json!(second_member.id)]);
}

#[tokio::test]
async fn push_is_delivered_after_an_outage() {
    let (app, webhook) = spawn_app_with_webhook().await;
    let author = app.create_member().await;
    register_device(&author).await;
    webhook.lock().is_unavailable = true;
    deliver_comment(&app, &author).await;

    webhook.lock().is_unavailable = false;
    app.retry_failed_tasks().await;

    assert_eq!(webhook.lock().bodies.len(), 1);
}
