#include "NodeJsiRuntime.hpp"

#include "NodeReference.hpp"

namespace pitchloom::node {

struct NodeJsiRuntime::NodePointer final : PointerValue {
  explicit NodePointer(Napi::Value value) : reference(value) {}

  static Napi::Value getValue(const PointerValue* pointer) {
    return static_cast<const NodePointer*>(pointer)->reference.getValue();
  }
  void invalidate() noexcept override { delete this; }

  NodeReference reference;
};

NodeJsiRuntime::PointerValue* NodeJsiRuntime::clonePointer(const PointerValue* pointer) {
  return new NodePointer(NodePointer::getValue(pointer));
}

template <class JsiType>
JsiType NodeJsiRuntime::wrapValue(Napi::Value value) {
  return make<JsiType>(new NodePointer(value));
}

template <class NodeType>
NodeType NodeJsiRuntime::unwrapValue(const jsi::Pointer& pointer) {
  return NodePointer::getValue(getPointerValue(pointer)).As<NodeType>();
}

template <class Operation>
jsi::Value NodeJsiRuntime::runJavaScript(Operation operation) {
  try {
    return convertToJsi(operation());
  } catch (const Napi::Error& error) {
    throw jsi::JSError(*this, convertToJsi(error.Value()));
  }
}

Napi::Value NodeJsiRuntime::convertToNode(const jsi::Value& value) {
  if (value.isUndefined()) return env_.Undefined();
  if (value.isNull()) return env_.Null();
  if (value.isBool()) return Napi::Boolean::New(env_, value.getBool());
  if (value.isNumber()) return Napi::Number::New(env_, value.getNumber());
  return NodePointer::getValue(getPointerValue(value));
}

jsi::Value NodeJsiRuntime::convertToJsi(Napi::Value value) {
  switch (value.Type()) {
    case napi_undefined:
      return jsi::Value::undefined();
    case napi_null:
      return jsi::Value::null();
    case napi_boolean:
      return value.As<Napi::Boolean>().Value();
    case napi_number:
      return value.As<Napi::Number>().DoubleValue();
    case napi_string:
      return wrapValue<jsi::String>(value);
    case napi_symbol:
      return wrapValue<jsi::Symbol>(value);
    case napi_bigint:
      return wrapValue<jsi::BigInt>(value);
    default:
      return wrapValue<jsi::Object>(value);
  }
}

jsi::Object NodeJsiRuntime::global() { return wrapValue<jsi::Object>(env_.Global()); }

// Strings

jsi::PropNameID NodeJsiRuntime::createPropNameIDFromAscii(const char* text, size_t length) {
  return wrapValue<jsi::PropNameID>(Napi::String::New(env_, text, length));
}

jsi::PropNameID NodeJsiRuntime::createPropNameIDFromUtf8(const uint8_t* text, size_t length) {
  return createPropNameIDFromAscii(reinterpret_cast<const char*>(text), length);
}

jsi::PropNameID NodeJsiRuntime::createPropNameIDFromString(const jsi::String& text) {
  return wrapValue<jsi::PropNameID>(unwrapValue<Napi::String>(text));
}

jsi::String NodeJsiRuntime::createStringFromAscii(const char* text, size_t length) {
  return wrapValue<jsi::String>(Napi::String::New(env_, text, length));
}

jsi::String NodeJsiRuntime::createStringFromUtf8(const uint8_t* text, size_t length) {
  return createStringFromAscii(reinterpret_cast<const char*>(text), length);
}

std::string NodeJsiRuntime::utf8(const jsi::PropNameID& name) {
  return unwrapValue<Napi::String>(name);
}

std::string NodeJsiRuntime::utf8(const jsi::String& text) {
  return unwrapValue<Napi::String>(text);
}

bool NodeJsiRuntime::compare(const jsi::PropNameID& left, const jsi::PropNameID& right) {
  return unwrapValue<Napi::String>(left) == unwrapValue<Napi::String>(right);
}

bool NodeJsiRuntime::strictEquals(const jsi::String& left, const jsi::String& right) const {
  return unwrapValue<Napi::String>(left) == unwrapValue<Napi::String>(right);
}

// Objects

bool NodeJsiRuntime::strictEquals(const jsi::Object& left, const jsi::Object& right) const {
  return unwrapValue(left) == unwrapValue(right);
}

jsi::Object NodeJsiRuntime::createObject() {
  return wrapValue<jsi::Object>(Napi::Object::New(env_));
}

NodeJsiRuntime::NativeStatePointer* NodeJsiRuntime::findNativeState(const jsi::Object& object) {
  void* state = nullptr;
  const bool isWrapped = napi_unwrap(env_, unwrapValue(object), &state) == napi_ok;
  return isWrapped ? static_cast<NativeStatePointer*>(state) : nullptr;
}

bool NodeJsiRuntime::hasNativeState(const jsi::Object& object) {
  return getNativeState(object) != nullptr;
}

NodeJsiRuntime::NativeStatePointer NodeJsiRuntime::getNativeState(const jsi::Object& object) {
  const NativeStatePointer* state = findNativeState(object);
  return state ? *state : nullptr;
}

void NodeJsiRuntime::setNativeState(const jsi::Object& object, NativeStatePointer state) {
  if (NativeStatePointer* existingState = findNativeState(object)) {
    *existingState = std::move(state);
    return;
  }
  const auto deleteState = [](napi_env, void* wrappedState, void*) {
    delete static_cast<NativeStatePointer*>(wrappedState);
  };
  NAPI_THROW_IF_FAILED_VOID(
      env_, napi_wrap(env_, unwrapValue(object), new NativeStatePointer(std::move(state)),
                      deleteState, nullptr, nullptr));
}

jsi::Value NodeJsiRuntime::getProperty(const jsi::Object& object, const jsi::PropNameID& name) {
  return runJavaScript([&] { return unwrapValue(object).Get(unwrapValue<Napi::String>(name)); });
}

jsi::Value NodeJsiRuntime::getProperty(const jsi::Object& object, const jsi::String& name) {
  return getProperty(object, createPropNameIDFromString(name));
}

bool NodeJsiRuntime::hasProperty(const jsi::Object& object, const jsi::PropNameID& name) {
  return unwrapValue(object).Has(unwrapValue<Napi::String>(name));
}

bool NodeJsiRuntime::hasProperty(const jsi::Object& object, const jsi::String& name) {
  return hasProperty(object, createPropNameIDFromString(name));
}

void NodeJsiRuntime::setPropertyValue(const jsi::Object& object, const jsi::PropNameID& name,
                                      const jsi::Value& value) {
  unwrapValue(object).Set(unwrapValue<Napi::String>(name), convertToNode(value));
}

void NodeJsiRuntime::setPropertyValue(const jsi::Object& object, const jsi::String& name,
                                      const jsi::Value& value) {
  setPropertyValue(object, createPropNameIDFromString(name), value);
}

jsi::Array NodeJsiRuntime::getPropertyNames(const jsi::Object& object) {
  return wrapValue<jsi::Object>(unwrapValue(object).GetPropertyNames()).getArray(*this);
}

bool NodeJsiRuntime::instanceOf(const jsi::Object& object, const jsi::Function& constructor) {
  return unwrapValue(object).InstanceOf(unwrapValue<Napi::Function>(constructor));
}

jsi::WeakObject NodeJsiRuntime::createWeakObject(const jsi::Object& object) {
  auto* pointer = new NodePointer(unwrapValue(object));
  pointer->reference.makeWeak();
  return make<jsi::WeakObject>(pointer);
}

jsi::Value NodeJsiRuntime::lockWeakObject(const jsi::WeakObject& object) {
  const Napi::Value value = NodePointer::getValue(getPointerValue(object));
  return value.IsEmpty() ? jsi::Value::undefined() : convertToJsi(value);
}

// Arrays

bool NodeJsiRuntime::isArray(const jsi::Object& object) const {
  return unwrapValue(object).IsArray();
}

jsi::Array NodeJsiRuntime::createArray(size_t length) {
  return wrapValue<jsi::Object>(Napi::Array::New(env_, length)).getArray(*this);
}

size_t NodeJsiRuntime::size(const jsi::Array& array) {
  return unwrapValue<Napi::Array>(array).Length();
}

jsi::Value NodeJsiRuntime::getValueAtIndex(const jsi::Array& array, size_t index) {
  return convertToJsi(unwrapValue(array).Get(static_cast<uint32_t>(index)));
}

void NodeJsiRuntime::setValueAtIndexImpl(const jsi::Array& array, size_t index,
                                         const jsi::Value& value) {
  unwrapValue(array).Set(static_cast<uint32_t>(index), convertToNode(value));
}

bool NodeJsiRuntime::isArrayBuffer(const jsi::Object& object) const {
  return unwrapValue(object).IsArrayBuffer();
}

jsi::ArrayBuffer NodeJsiRuntime::createArrayBuffer(std::shared_ptr<jsi::MutableBuffer> buffer) {
  Napi::ArrayBuffer copy = Napi::ArrayBuffer::New(env_, buffer->size());
  std::copy_n(buffer->data(), buffer->size(), static_cast<uint8_t*>(copy.Data()));
  return wrapValue<jsi::Object>(copy).getArrayBuffer(*this);
}

size_t NodeJsiRuntime::size(const jsi::ArrayBuffer& buffer) {
  return unwrapValue<Napi::ArrayBuffer>(buffer).ByteLength();
}

uint8_t* NodeJsiRuntime::data(const jsi::ArrayBuffer& buffer) {
  return static_cast<uint8_t*>(unwrapValue<Napi::ArrayBuffer>(buffer).Data());
}

// Functions

bool NodeJsiRuntime::isFunction(const jsi::Object& object) const {
  return unwrapValue(object).IsFunction();
}

jsi::Function NodeJsiRuntime::createFunctionFromHostFunction(const jsi::PropNameID& name, unsigned,
                                                             jsi::HostFunctionType body) {
  const auto callBody = [this, body](const Napi::CallbackInfo& info) {
    return callHostFunction(body, info);
  };
  return wrapValue<jsi::Object>(Napi::Function::New(env_, callBody, utf8(name))).getFunction(*this);
}

Napi::Value NodeJsiRuntime::callHostFunction(const jsi::HostFunctionType& body,
                                             const Napi::CallbackInfo& info) {
  std::vector<jsi::Value> arguments;
  for (size_t index = 0; index < info.Length(); ++index) {
    arguments.push_back(convertToJsi(info[index]));
  }
  try {
    return convertToNode(
        body(*this, convertToJsi(info.This()), arguments.data(), arguments.size()));
  } catch (const jsi::JSError& error) {
    throw Napi::Error(env_, convertToNode(error.value()));
  } catch (const std::exception& error) {
    throw Napi::Error::New(env_, error.what());
  }
}

std::vector<napi_value> NodeJsiRuntime::convertArguments(const jsi::Value* arguments,
                                                         size_t argumentCount) {
  std::vector<napi_value> values;
  for (size_t index = 0; index < argumentCount; ++index) {
    values.push_back(convertToNode(arguments[index]));
  }
  return values;
}

jsi::Value NodeJsiRuntime::call(const jsi::Function& function, const jsi::Value& receiver,
                                const jsi::Value* arguments, size_t argumentCount) {
  return runJavaScript([&] {
    return unwrapValue<Napi::Function>(function).Call(convertToNode(receiver),
                                                      convertArguments(arguments, argumentCount));
  });
}

jsi::Value NodeJsiRuntime::callAsConstructor(const jsi::Function& function,
                                             const jsi::Value* arguments, size_t argumentCount) {
  return runJavaScript([&] {
    return unwrapValue<Napi::Function>(function).New(convertArguments(arguments, argumentCount));
  });
}

}  // namespace pitchloom::node
