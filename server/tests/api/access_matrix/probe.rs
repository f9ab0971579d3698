use axum::http::Method;

use crate::support::*;

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Access {
    Read,
    Write,
    ByVisibility,
    ExploreAndLatest,
    ThroughProfile,
    /// Through a public workout.
    ThroughWorkout,
    /// Through a public post.
    ThroughPost,
    ThroughFollowersPost,
    ThroughSession,
}

/// A request that succeeds only for a viewer who has `access`.
#[derive(Debug)]
pub struct Probe {
    pub access: Access,
    method: Method,
    path: String,
    request_body: Value,
    /// A list omits a hidden resource instead of responding with 404.
    required_text: String,
}

impl Probe {
    /// A GET whose response must contain `required_text`.
    pub fn for_read(access: Access, path: impl ToString, required_text: impl ToString) -> Self {
        Self {
            required_text: required_text.to_string(),
            ..Self::for_request(access, Method::GET, path, Value::Null)
        }
    }

    pub fn for_media(access: Access, media_id: Uuid) -> Self {
        Self::for_read(access, format!("/media/{media_id}"), media_id)
    }

    pub fn for_request(access: Access, method: Method, path: impl ToString, body: Value) -> Self {
        Self {
            access,
            method,
            path: path.to_string(),
            request_body: body,
            required_text: String::new(),
        }
    }

    /// Asserts that a refusal has status 404.
    pub async fn is_granted_to(&self, viewer: &TestUser) -> bool {
        let request = viewer.build_request(self.method.clone(), &self.path);
        let response = request.json(&self.request_body).await;
        if response.status_code().is_success() {
            return response.text().contains(&self.required_text);
        }
        response.assert_status_not_found();
        false
    }
}

/// For a row that grants nothing: shows that its probes are able to succeed.
pub async fn assert_granted_to_owner(owner: &TestUser, probes: &[Probe]) {
    for probe in probes {
        assert!(probe.is_granted_to(owner).await, "{probe:?}");
    }
}
