//! Normalization of input, and checks that report each violation with its field and limit.

use std::fmt::Display;
use std::ops::RangeInclusive;

use crate::error::{ApiError, ApiResult, FieldError, FieldErrorCode};

/// Bounds the size of an error body.
const MAX_FIELD_ERRORS: usize = 20;

/// Collects field errors. Each check accepts `None` as valid, except `check_required`.
#[derive(Default)]
pub struct Validator {
    /// The list field and index of each enclosing element.
    path: Vec<(&'static str, usize)>,
    errors: Vec<FieldError>,
}

impl Validator {
    pub fn check_integer(
        &mut self,
        field: &str,
        value: impl Into<Option<i32>>,
        range: RangeInclusive<impl Into<f64>>,
    ) {
        self.check_number(field, value.into().map(f64::from), range);
    }

    pub fn check_number(
        &mut self,
        field: &str,
        value: impl Into<Option<f64>>,
        range: RangeInclusive<impl Into<f64>>,
    ) {
        if let Some(value) = value.into() {
            self.check_bounds(
                field,
                FieldErrorCode::OutOfRange,
                "must be in",
                value,
                range,
            );
        }
    }

    pub fn check_text<'a>(
        &mut self,
        field: &str,
        text: impl Into<Option<&'a String>>,
        length_range: RangeInclusive<u32>,
    ) {
        let Some(text) = text.into() else { return };
        let length = text.chars().count() as f64;
        self.check_bounds(
            field,
            FieldErrorCode::InvalidLength,
            "length must be in",
            length,
            length_range,
        );
        // PostgreSQL cannot store U+0000.
        if text.contains('\0') {
            self.add_error(
                field,
                FieldErrorCode::InvalidCharacter,
                "must not contain U+0000",
            );
        }
    }

    pub fn check_count<T>(&mut self, field: &str, elements: &[T], range: RangeInclusive<u32>) {
        self.check_bounds(
            field,
            FieldErrorCode::InvalidCount,
            "count must be in",
            elements.len() as f64,
            range,
        );
    }

    pub fn check_required<T>(&mut self, field: &str, value: &Option<T>) {
        if value.is_none() {
            self.add_error(field, FieldErrorCode::Required, "is required");
        }
    }

    /// Checks the number of `elements`, then each element under the path `field[index]`.
    pub fn check_list<T>(
        &mut self,
        field: &'static str,
        elements: &[T],
        count_range: RangeInclusive<u32>,
        validate_element: fn(&T, &mut Self),
    ) {
        self.check_count(field, elements, count_range);
        for (index, element) in elements.iter().enumerate() {
            self.path.push((field, index));
            validate_element(element, self);
            self.path.pop();
        }
    }

    pub fn add_error(&mut self, field: &str, code: FieldErrorCode, requirement: impl Display) {
        self.push_error(build_field_error(
            self.format_path(field),
            code,
            requirement,
        ));
    }

    pub fn into_result(self) -> ApiResult<()> {
        if self.errors.is_empty() {
            Ok(())
        } else {
            Err(ApiError::Validation(self.errors))
        }
    }

    fn check_bounds(
        &mut self,
        field: &str,
        code: FieldErrorCode,
        requirement: &str,
        value: f64,
        range: RangeInclusive<impl Into<f64>>,
    ) {
        let (min, max) = range.into_inner();
        let (min, max) = (min.into(), max.into());
        if (min..=max).contains(&value) {
            return;
        }
        let requirement = format!("{requirement} {min}..={max}, got {value}");
        self.push_error(FieldError {
            min: Some(min),
            max: Some(max),
            ..build_field_error(self.format_path(field), code, requirement)
        });
    }

    fn push_error(&mut self, error: FieldError) {
        if self.errors.len() < MAX_FIELD_ERRORS {
            self.errors.push(error);
        }
    }

    fn format_path(&self, field: &str) -> String {
        let parents = self
            .path
            .iter()
            .map(|(list, index)| format!("{list}[{index}]."));
        parents.chain([field.to_owned()]).collect()
    }
}

fn build_field_error(field: String, code: FieldErrorCode, requirement: impl Display) -> FieldError {
    FieldError {
        message: format!("{field} {requirement}"),
        field,
        code,
        min: None,
        max: None,
    }
}

/// Returns a validation error for one `field`. The message is `field` followed by `requirement`.
pub fn reject_field(field: impl Display, requirement: impl Display) -> ApiError {
    ApiError::Validation(vec![build_field_error(
        field.to_string(),
        FieldErrorCode::InvalidValue,
        requirement,
    )])
}

/// Returns the validation error for JSON that does not match its type.
pub fn reject_json(error: &serde_path_to_error::Error<serde_json::Error>) -> ApiError {
    reject_field(
        error.path(),
        format!("does not match the schema: {}", error.inner()),
    )
}

/// Trims white space and U+FEFF, as the app does before it counts a length.
pub fn trim_text(text: &mut String) {
    *text = text
        .trim_matches(|character: char| character.is_whitespace() || character == '\u{feff}')
        .to_owned();
}

/// Trims `text`, and replaces an empty result with `None`.
pub fn trim_optional_text(text: &mut Option<String>) {
    text.iter_mut().for_each(trim_text);
    text.take_if(|text| text.is_empty());
}
