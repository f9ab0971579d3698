//! The parts of the OpenAPI document that all routes share.

use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, OpenApi, Ref, ResponseBuilder};
use utoipa::{OpenApi as _, ToSchema};

use crate::error::ErrorBody;
use crate::events::types::{PushMessage, SocketAuthentication};
use crate::explore::types::ExerciseCountFilter;
use crate::feed::types::FeedScope;

// utoipa does not collect the schemas of query parameters and WebSocket messages.
#[derive(utoipa::OpenApi)]
#[openapi(
    info(title = "Knurl API"),
    security(("accessToken" = [])),
    components(schemas(ErrorBody, ExerciseCountFilter, FeedScope, PushMessage, SocketAuthentication))
)]
struct BaseDocument;

/// Adds the metadata, the security scheme and each operation's error response to `route_document`.
pub fn complete_document(route_document: OpenApi) -> OpenApi {
    let mut document = BaseDocument::openapi().merge_from(route_document);
    document.info.license = None;
    document
        .components
        .get_or_insert_default()
        .add_security_scheme(
            "accessToken",
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );

    let error_response = ResponseBuilder::new()
        .description("Any failure")
        .content(
            "application/json",
            Content::new(Some(Ref::from_schema_name(ErrorBody::name()))),
        )
        .build();
    for path in document.paths.paths.values_mut() {
        let operations = [
            &mut path.get,
            &mut path.post,
            &mut path.put,
            &mut path.patch,
            &mut path.delete,
        ];
        for operation in operations.into_iter().flatten() {
            let responses = &mut operation.responses.responses;
            responses.insert("default".to_owned(), error_response.clone().into());
        }
    }
    document
}
