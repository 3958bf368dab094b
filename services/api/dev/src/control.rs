//! A loopback HTTP server through which the app's tests read the fakes and create members.

use std::net::TcpListener;

use actix_web::{
    App, HttpResponse, HttpServer, Result, error::ErrorInternalServerError, get, post, web,
};
use chrono::TimeDelta;
use crewgrid_api::{features::auth, state::AppState};
use crewgrid_dev::{
    api_client::ApiClient,
    fakes::Fakes,
    instance::ServerInstance,
    members::{self, PASSWORD},
};
use serde::Deserialize;
use serde_json::{Value, json};
use uuid::Uuid;

struct Control {
    state: AppState,
    client: ApiClient,
    fakes: Fakes,
}

/// Returns the control server's URL.
pub fn start_control_server(instance: &ServerInstance, fakes: Fakes) -> anyhow::Result<String> {
    let listener = TcpListener::bind("127.0.0.1:0")?;
    let url = format!("http://{}", listener.local_addr()?);
    let control = web::Data::new(Control {
        state: instance.state.clone(),
        client: instance.client.clone(),
        fakes,
    });
    let create_app = move || {
        App::new()
            .app_data(control.clone())
            .service(list_mails)
            .service(list_push_messages)
            .service(advance_clock)
            .service(grant_moderator)
            .service(create_member)
    };
    tokio::spawn(
        HttpServer::new(create_app)
            .workers(1)
            .disable_signals()
            // A client could otherwise reuse a connection just as its idle timeout closes it.
            .keep_alive(None)
            .listen(listener)?
            .run(),
    );
    Ok(url)
}

#[derive(Deserialize)]
struct MailQuery {
    recipient: String,
}

#[get("/mail")]
async fn list_mails(control: web::Data<Control>, query: web::Query<MailQuery>) -> HttpResponse {
    HttpResponse::Ok().json(control.fakes.mailer.list_mails(&query.recipient))
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct PushQuery {
    user_id: Uuid,
}

#[get("/push")]
async fn list_push_messages(
    control: web::Data<Control>,
    query: web::Query<PushQuery>,
) -> HttpResponse {
    HttpResponse::Ok().json(control.fakes.push_gateway.list_messages(query.user_id))
}

#[derive(Deserialize)]
struct AdvanceClockRequest {
    seconds: i64,
}

#[post("/clock/advance")]
async fn advance_clock(
    control: web::Data<Control>,
    body: web::Json<AdvanceClockRequest>,
) -> HttpResponse {
    control
        .fakes
        .clock
        .advance(TimeDelta::seconds(body.seconds));
    HttpResponse::NoContent().finish()
}

#[derive(Deserialize)]
struct GrantModeratorRequest {
    email: String,
}

#[post("/moderators")]
async fn grant_moderator(
    control: web::Data<Control>,
    body: web::Json<GrantModeratorRequest>,
) -> Result<HttpResponse> {
    auth::grant_moderator(&control.state.pool, &body.email)
        .await
        .map_err(ErrorInternalServerError)?;
    Ok(HttpResponse::NoContent().finish())
}

/// The body overrides fields of `POST /me/onboarding`.
#[post("/members")]
async fn create_member(
    control: web::Data<Control>,
    profile: web::Json<Value>,
) -> Result<HttpResponse> {
    let member = members::create_member(
        &control.state,
        &control.client,
        &members::generate_email(),
        profile.0,
    )
    .await
    .map_err(ErrorInternalServerError)?;
    Ok(HttpResponse::Created().json(json!({
        "id": member.id,
        "name": member.name,
        "email": member.email,
        "password": PASSWORD,
        "accessToken": member.access_token,
    })))
}
