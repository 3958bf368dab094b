use std::{collections::HashMap, net::TcpListener, sync::Arc};

use actix_web::{App, HttpRequest, HttpResponse, HttpServer, http::header, web};
use parking_lot::Mutex;
use url::Url;
use uuid::Uuid;

/// Serves news feeds on loopback, with an `ETag`. A name without a feed answers 500.
#[derive(Clone)]
pub struct FeedServer {
    base_url: Url,
    feeds: Arc<Mutex<HashMap<String, String>>>,
    response_statuses: Arc<Mutex<Vec<u16>>>,
}

impl FeedServer {
    /// The server runs until the current runtime ends.
    pub fn start() -> anyhow::Result<Self> {
        let listener = TcpListener::bind("127.0.0.1:0")?;
        let feed_server = Self {
            base_url: format!("http://{}", listener.local_addr()?).parse()?,
            feeds: Arc::default(),
            response_statuses: Arc::default(),
        };
        let app_data = web::Data::new(feed_server.clone());
        let create_app = move || {
            App::new()
                .app_data(app_data.clone())
                .route("/{name}", web::get().to(serve_feed))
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
        Ok(feed_server)
    }

    pub fn get_feed_url(&self, name: &str) -> Url {
        self.base_url
            .join(name)
            .expect("name must be a path segment")
    }

    pub fn set_feed(&self, name: &str, body: String) {
        self.feeds.lock().insert(name.to_owned(), body);
    }

    pub fn list_response_statuses(&self) -> Vec<u16> {
        self.response_statuses.lock().clone()
    }
}

async fn serve_feed(
    server: web::Data<FeedServer>,
    name: web::Path<String>,
    request: HttpRequest,
) -> HttpResponse {
    let response = match server.feeds.lock().get(name.as_str()) {
        None => HttpResponse::InternalServerError().finish(),
        Some(body) => {
            let etag = format!(
                "\"{}\"",
                Uuid::new_v5(&Uuid::NAMESPACE_OID, body.as_bytes())
            );
            if request
                .headers()
                .get(header::IF_NONE_MATCH)
                .is_some_and(|value| *value == etag)
            {
                HttpResponse::NotModified().finish()
            } else {
                HttpResponse::Ok()
                    .insert_header((header::ETAG, etag))
                    .body(body.clone())
            }
        }
    };
    server
        .response_statuses
        .lock()
        .push(response.status().as_u16());
    response
}
