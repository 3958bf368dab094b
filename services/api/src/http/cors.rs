use actix_cors::Cors;
use actix_web::http::header;

use crate::config::Config;

const PREFLIGHT_MAX_AGE_SECONDS: usize = 86_400;

pub fn create_cors(config: &Config) -> Cors {
    let mut allowed_origins = config.cors_origins.clone();
    allowed_origins.push(config.app_url.origin().ascii_serialization());

    Cors::default()
        .allowed_origin_fn(move |origin, _| {
            allowed_origins
                .iter()
                .any(|allowed| allowed == "*" || origin == allowed)
        })
        .allow_any_method()
        .allow_any_header()
        .expose_headers([header::RETRY_AFTER, header::CONTENT_DISPOSITION])
        .max_age(PREFLIGHT_MAX_AGE_SECONDS)
}
