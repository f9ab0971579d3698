//! The parts of the OpenAPI document that all routes share.

use utoipa::openapi::path::Operation;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{
    Content, HeaderBuilder, Object, OpenApi, PathItem, Ref, Response, ResponseBuilder, Type,
};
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

    let error_response = build_error_response("Any failure").build();
    for path in document.paths.paths.values_mut() {
        add_response([&mut path.get], "default", &error_response);
        add_response(list_write_operations(path), "default", &error_response);
    }
    document
}

/// Adds the 429 response to each write operation of `document`.
pub fn declare_rate_limit(document: &mut OpenApi) {
    let retry_after = HeaderBuilder::new()
        .schema(Some(Object::with_type(Type::Integer)))
        .description(Some("Seconds until the request is permitted"))
        .build();
    let response = build_error_response("A rate limit is exceeded")
        .header("Retry-After", retry_after)
        .build();
    for path in document.paths.paths.values_mut() {
        add_response(list_write_operations(path), "429", &response);
    }
}

fn build_error_response(description: &str) -> ResponseBuilder {
    let content = Content::new(Some(Ref::from_schema_name(ErrorBody::name())));
    ResponseBuilder::new()
        .description(description)
        .content("application/json", content)
}

fn list_write_operations(path: &mut PathItem) -> [&mut Option<Operation>; 4] {
    [
        &mut path.post,
        &mut path.put,
        &mut path.patch,
        &mut path.delete,
    ]
}

fn add_response<'a>(
    operations: impl IntoIterator<Item = &'a mut Option<Operation>>,
    status: &str,
    response: &Response,
) {
    for operation in operations.into_iter().flatten() {
        let responses = &mut operation.responses.responses;
        responses.insert(status.to_owned(), response.clone().into());
    }
}
