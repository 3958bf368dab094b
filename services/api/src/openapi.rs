use actix_web::{App, get, web};
use utoipa::{
    OpenApi,
    openapi::{
        self, Content, Ref, ResponseBuilder, Server,
        security::{Http, HttpAuthScheme, SecurityScheme},
    },
};
use utoipa_actix_web::AppExt;

use crate::{features, http::ErrorEnvelope, state::AppState};

#[derive(OpenApi)]
#[openapi(
    info(title = "Crewgrid API"),
    components(schemas(ErrorEnvelope)),
    security(("accessToken" = []))
)]
struct BaseDocument;

/// Generates the OpenAPI document from the registered handlers.
pub fn build_document() -> openapi::OpenApi {
    let (_, mut document) = App::new()
        .into_utoipa_app()
        .openapi(BaseDocument::openapi().merge_from(features::chat::FrameSchemas::openapi()))
        .configure(features::configure_routes)
        .split_for_parts();

    document.info.license = None;
    let bearer_scheme = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
    document
        .components
        .get_or_insert_default()
        .add_security_scheme("accessToken", bearer_scheme);
    add_error_responses(&mut document);
    document
}

fn add_error_responses(document: &mut openapi::OpenApi) {
    let error_response = ResponseBuilder::new()
        .description("Error")
        .content(
            "application/json",
            Content::new(Some(Ref::from_schema_name("ErrorEnvelope"))),
        )
        .build();
    for path in document.paths.paths.values_mut() {
        let operations = [
            &mut path.get,
            &mut path.head,
            &mut path.post,
            &mut path.put,
            &mut path.patch,
            &mut path.delete,
        ];
        for operation in operations.into_iter().flatten() {
            operation
                .responses
                .responses
                .insert("default".into(), error_response.clone().into());
        }
    }
}

/// Serves the document with this deployment's public address.
#[get("/openapi.json")]
pub async fn get_document(state: web::Data<AppState>) -> web::Json<openapi::OpenApi> {
    let mut document = build_document();
    document.servers = Some(vec![Server::new(
        state.config.api_url.as_str().trim_end_matches('/'),
    )]);
    web::Json(document)
}
